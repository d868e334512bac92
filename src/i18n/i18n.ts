// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { LANGUAGES } from "@/domain/settings";

import { LANGUAGE_TAGS } from "./languages";
import { TRANSLATIONS } from "./translations";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof TRANSLATIONS.en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [LANGUAGE_TAGS[language], { translation: TRANSLATIONS[language] }]),
  ),
  lng: LANGUAGE_TAGS.en,
  fallbackLng: LANGUAGE_TAGS.en,
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});
