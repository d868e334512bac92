import { useTranslation } from "react-i18next";

import type { Language } from "@/domain/settings";

import { getLanguageForTag } from "./languages";

/** The language in which the interface is currently shown. */
export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return getLanguageForTag(i18n.language);
}
