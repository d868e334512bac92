it("selects plural forms on an engine without Intl.PluralRules, such as Hermes", () => {
  delete Intl.PluralRules;
  const { i18n } = jest.requireActual("../i18n");
  const { TRANSLATIONS } = jest.requireActual("../translations");

  const text = i18n.t("statistics.streak.best", { count: 1, lng: "ja" });

  expect(text).toBe(TRANSLATIONS.ja.statistics.streak.best_other.replace("{{count}}", "1"));
});
