import { createContext, useContext } from "react";

import type { Language } from "@/domain/settings";

import { LANGUAGE_TAGS } from "./languages";

export const LanguageContext = createContext<Language>("en");

/** The language in which the interface is currently shown. */
export function useLanguage(): Language {
  return useContext(LanguageContext);
}

/** The BCP 47 tag of `language`, which defaults to the interface's. */
export function useLanguageTag(language?: Language): string {
  const interfaceLanguage = useLanguage();
  return LANGUAGE_TAGS[language ?? interfaceLanguage];
}
