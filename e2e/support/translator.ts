import type { ParseKeys } from "i18next";

import type { Language } from "@/domain/settings";
import { i18n } from "@/i18n/i18n";
import { LANGUAGE_TAGS } from "@/i18n/languages";

export type TextKey = ParseKeys;
export type TextValues = Record<string, string | number>;

export function translate(language: Language, key: TextKey, values: TextValues = {}): string {
  return i18n.t(key, { ...values, lng: LANGUAGE_TAGS[language] });
}

/** Matches the whole text of `key`. A placeholder that is missing from `values` matches anything. */
export function createTextPattern(language: Language, key: TextKey, values?: TextValues): RegExp {
  const literalParts = translate(language, key, values)
    .split(/\{\{.*?\}\}/)
    .map((part) => part.replace(/[.*+?^${}()|[\]\\]/g, "\\$&").replace(/\s+/g, "\\s+"));
  return new RegExp(`^${literalParts.join(".*")}$`);
}
