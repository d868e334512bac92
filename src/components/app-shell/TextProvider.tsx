import { useMemo, type PropsWithChildren, type ReactElement } from "react";
import { I18nextProvider } from "react-i18next";
import { useWindowDimensions } from "react-native";

import type { Language } from "@/domain/settings";
import { i18n } from "@/i18n/i18n";
import { LANGUAGE_TAGS } from "@/i18n/languages";
import { LanguageContext } from "@/i18n/useLanguage";
import { FontScaleContext } from "@/theme/fontScale";

/** Supplies the translations of `language` and the system's text size to `children`. */
export function TextProvider({
  language,
  children,
}: PropsWithChildren<{ language: Language }>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const translator = useMemo(
    () => i18n.cloneInstance({ lng: LANGUAGE_TAGS[language] }),
    [language],
  );
  return (
    <I18nextProvider i18n={translator}>
      <LanguageContext value={language}>
        <FontScaleContext value={fontScale}>{children}</FontScaleContext>
      </LanguageContext>
    </I18nextProvider>
  );
}
