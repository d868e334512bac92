import type { Language } from "@/domain/settings";

export type FontWeight = 600 | 700 | 800 | 900;

export interface TextMetrics {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
}

export const textVariants = {
  sentence: { fontSize: 34, lineHeight: 44, weight: 900 },
  title: { fontSize: 30, lineHeight: 38, weight: 900 },
  subtitle: { fontSize: 24, lineHeight: 31, weight: 900 },
  heading: { fontSize: 19, lineHeight: 25, weight: 800 },
  button: { fontSize: 17, lineHeight: 22, weight: 800 },
  body: { fontSize: 16, lineHeight: 23, weight: 600 },
  secondary: { fontSize: 14, lineHeight: 19, weight: 600 },
  label: { fontSize: 13, lineHeight: 17, weight: 800 },
  caption: { fontSize: 12, lineHeight: 16, weight: 700 },
} as const satisfies Record<string, TextMetrics>;

export type TextVariant = keyof typeof textVariants;

export const MAX_FONT_SCALE = 2;

/** Titles start large, and a long word in one must still fit the narrowest screen. */
export const MAX_TITLE_FONT_SCALE = 1.5;

/** A chart's legend shares a card of limited height with the plot. */
export const MAX_CHART_FONT_SCALE = 1.4;

/** Above this text scale, text takes the whole width of a row, so that no word is broken. */
export const MAX_ROW_LAYOUT_FONT_SCALE = 1.2;

/** Android selects a bundled font by family name only, so each weight is its own family. */
const NUNITO_FAMILY_BY_WEIGHT = {
  600: "Nunito_600SemiBold",
  700: "Nunito_700Bold",
  800: "Nunito_800ExtraBold",
  900: "Nunito_900Black",
} as const satisfies Record<FontWeight, string>;

/** Nunito has no glyphs for these languages. */
const SYSTEM_FONT_LANGUAGES: Language[] = ["zhHant", "zhHans", "ja", "ko"];

/** Their square glyphs look larger than Latin letters, so headings in them are set smaller. */
const SYSTEM_FONT_HEADING_SCALE = 0.9;

export function getFontSize(fontSize: number, language: Language): number {
  const isSystemFontHeading =
    SYSTEM_FONT_LANGUAGES.includes(language) && fontSize > textVariants.body.fontSize;
  return isSystemFontHeading ? fontSize * SYSTEM_FONT_HEADING_SCALE : fontSize;
}

type FontStyle = { fontFamily: string } | { fontWeight: "500" | "700" };

export function getFontStyle(weight: FontWeight, language: Language): FontStyle {
  if (SYSTEM_FONT_LANGUAGES.includes(language)) {
    return { fontWeight: weight === 600 ? "500" : "700" };
  }
  return { fontFamily: NUNITO_FAMILY_BY_WEIGHT[weight] };
}
