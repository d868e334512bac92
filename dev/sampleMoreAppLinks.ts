import type { MoreAppLink } from "@/domain/moreAppLink";

export const SAMPLE_MORE_APP_LINKS: MoreAppLink[] = [
  { name: "Spelling Steps", url: "https://example.com/spelling-steps" },
  { name: "Phonics Pond", url: "https://example.com/phonics-pond" },
  { name: "Times Tables", url: "https://example.com/times-tables" },
];
