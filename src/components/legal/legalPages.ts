import type { IconName } from "@/components/ui/Icon";

export const LEGAL_PAGES = ["privacy", "terms", "licences"] as const;
export type LegalPage = (typeof LEGAL_PAGES)[number];

export const LEGAL_PAGE_ICONS: Record<LegalPage, IconName> = {
  privacy: "shield-check",
  terms: "file-document",
  licences: "scale-balance",
};
