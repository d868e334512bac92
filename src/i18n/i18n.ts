// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { LANGUAGE_TAGS } from "./languages";
import account from "./locales/en/account.json";
import common from "./locales/en/common.json";
import learn from "./locales/en/learn.json";
import practice from "./locales/en/practice.json";

const en = { ...common, ...practice, ...learn, ...account };

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { [LANGUAGE_TAGS.en]: { translation: en } },
  lng: LANGUAGE_TAGS.en,
  fallbackLng: LANGUAGE_TAGS.en,
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});
