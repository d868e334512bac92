import { useLayoutEffect } from "react";

import { useSettings } from "@/hooks/useSettings";
import { i18n } from "@/i18n/i18n";
import { LANGUAGE_TAGS } from "@/i18n/languages";

/** Applies the language setting to i18next before the screen is painted. */
export function LanguageSynchronizer(): null {
  const { explLang } = useSettings();
  useLayoutEffect(() => {
    void i18n.changeLanguage(LANGUAGE_TAGS[explLang]);
  }, [explLang]);
  return null;
}
