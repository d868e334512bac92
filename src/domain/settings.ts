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
