import { LANGUAGES } from "@/domain/settings";

import { i18n } from "../i18n";
import { LANGUAGE_TAGS } from "../languages";
import { TRANSLATIONS } from "../translations";

const PLURAL_SUFFIX = /_(one|many|other)$/;

function flattenTranslations(node, prefix = "") {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenTranslations(value, `${prefix}${key}.`),
  );
}

function getPlaceholders(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

const englishTexts = new Map(flattenTranslations(TRANSLATIONS.en));

describe.each(LANGUAGES)("%s", (language) => {
  const texts = new Map(flattenTranslations(TRANSLATIONS[language]));

  it("has every English key, in each of the language's plural forms, and no other", () => {
    const { pluralCategories } = new Intl.PluralRules(LANGUAGE_TAGS[language]).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : [key],
    );

    expect([...texts.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it("uses the English placeholders in every text", () => {
    const mismatchedKeys = [...texts]
      .filter(([key, text]) => {
        const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX, "_other")) ?? "";
        return getPlaceholders(text).join() !== getPlaceholders(englishText).join();
      })
      .map(([key]) => key);

    expect(mismatchedKeys).toEqual([]);
  });

  it("has no empty text", () => {
    expect([...texts].filter(([, text]) => text.trim() === "")).toEqual([]);
  });
});

it("inserts a value as plain text", () => {
  expect(i18n.t("rhythm.tips.missedPause", { word: "<it's>" })).toContain("<it's>");
});
