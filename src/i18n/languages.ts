import type { Language } from "@/domain/settings";

/** BCP 47 tags, which i18next, Intl and screen readers require. */
export const LANGUAGE_TAGS: Record<Language, string> = {
  en: "en",
  zhHant: "zh-Hant",
  zhHans: "zh-Hans",
  ja: "ja",
  ko: "ko",
  es: "es",
  fr: "fr",
};

/** Each language's own name for itself, shown untranslated in pickers. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  zhHant: "繁體中文",
  zhHans: "简体中文",
  ja: "日本語",
  ko: "한국어",
  es: "Español",
  fr: "Français",
};
