import { z } from "zod";

import { accentSchema, levelSchema } from "./content";

export const GRADE_SYSTEMS = ["hk", "cn", "tw", "sg", "jp", "kr", "general", "adult"] as const;
export type GradeSystem = (typeof GRADE_SYSTEMS)[number];

export const LANGUAGES = ["en", "zhHant", "zhHans", "ja", "ko", "es", "fr"] as const;
export type Language = (typeof LANGUAGES)[number];

export const settingsSchema = z.object({
  gradeSystem: z.enum(GRADE_SYSTEMS),
  level: levelSchema,
  accent: accentSchema,
  slowDefault: z.boolean(),
  /** Selects both the explanations and the interface text. */
  explLang: z.enum(LANGUAGES),
  onboarded: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export interface DeviceLocale {
  /** A BCP 47 tag, such as "zh-Hant-HK". */
  languageTag: string;
  /** The device's region, which can differ from that of `languageTag`. */
  regionCode: string | null;
}

const TRADITIONAL_CHINESE_SUBTAGS = ["Hant", "HK", "MO", "TW"];

const GRADE_SYSTEM_BY_REGION: Record<string, GradeSystem | undefined> = {
  HK: "hk",
  CN: "cn",
  TW: "tw",
  SG: "sg",
  JP: "jp",
  KR: "kr",
};

function selectLanguage(languageTag: string): Language {
  // A script subtag precedes the region and overrides it, as in "zh-Hans-HK".
  const [languageCode, scriptOrRegion] = languageTag.split("-");
  if (languageCode === "zh") {
    return TRADITIONAL_CHINESE_SUBTAGS.includes(scriptOrRegion) ? "zhHant" : "zhHans";
  }
  return LANGUAGES.find((language) => language === languageCode) ?? "en";
}

/** The settings that Setup starts from. */
export function createDefaultSettings({ languageTag, regionCode }: DeviceLocale): Settings {
  return {
    gradeSystem: GRADE_SYSTEM_BY_REGION[regionCode ?? ""] ?? "general",
    level: 1,
    accent: "us",
    slowDefault: false,
    explLang: selectLanguage(languageTag),
    onboarded: false,
  };
}
