import { useTranslation } from "react-i18next";

import type { Language } from "@/domain/settings";

import { getLanguageForTag, LANGUAGE_TAGS } from "./languages";

/** The language in which the interface is currently shown. */
export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return getLanguageForTag(i18n.language);
}

/** The BCP 47 tag of `language`, which defaults to the interface's. */
export function useLanguageTag(language?: Language): string {
  const interfaceLanguage = useLanguage();
  return LANGUAGE_TAGS[language ?? interfaceLanguage];
}
