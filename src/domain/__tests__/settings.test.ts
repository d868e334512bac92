import { createDefaultSettings } from "../settings";

describe("createDefaultSettings", () => {
  it.each([
    ["zh-HK", "zhHant"],
    ["zh-MO", "zhHant"],
    ["zh-TW", "zhHant"],
    ["zh-Hant", "zhHant"],
    ["zh-Hant-CN", "zhHant"],
    ["zh-Hans-HK", "zhHans"],
    ["zh-SG", "zhHans"],
    ["zh", "zhHans"],
    ["ja-JP", "ja"],
    ["ko", "ko"],
    ["es-419", "es"],
    ["fr-CA", "fr"],
    ["en-HK", "en"],
    ["de-DE", "en"],
  ])("maps the language tag %s to %s", (languageTag, expected) => {
    expect(createDefaultSettings({ languageTag, regionCode: null }).explLang).toBe(expected);
  });

  it.each([
    ["HK", "hk"],
    ["CN", "cn"],
    ["TW", "tw"],
    ["SG", "sg"],
    ["JP", "jp"],
    ["KR", "kr"],
    ["FR", "general"],
    [null, "general"],
  ])("maps the region %s to the grade system %s", (regionCode, expected) => {
    expect(createDefaultSettings({ languageTag: "en", regionCode }).gradeSystem).toBe(expected);
  });
});
