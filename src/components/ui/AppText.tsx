import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps, type TextStyle } from "react-native";

import type { Language } from "@/domain/settings";
import { LANGUAGE_TAGS } from "@/i18n/languages";
import { useLanguage } from "@/i18n/useLanguage";
import { colors } from "@/theme/colors";
import { useFontScale } from "@/theme/fontScale";
import {
  getFontSize,
  getFontStyle,
  MAX_FONT_SCALE,
  textVariants,
  type FontWeight,
  type TextVariant,
} from "@/theme/typography";

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  weight?: FontWeight;
  align?: TextStyle["textAlign"];
  /** The text's language, where it differs from the interface's. It selects font and voice. */
  language?: Language;
  maxFontSizeMultiplier?: number;
}

export function AppText({
  variant = "body",
  color = colors.text,
  weight,
  align,
  language,
  allowFontScaling = true,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const interfaceLanguage = useLanguage();
  const textLanguage = language ?? interfaceLanguage;
  const fontScale = useFontScale();
  const {
    weight: variantWeight,
    fontSize,
    lineHeight,
  } = { ...textVariants[variant], ...StyleSheet.flatten(style) };
  // The text is scaled here, because Android applies the maximum to the size but not the line height.
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
  const fontStyle = getFontStyle(weight ?? variantWeight, textLanguage);
  return (
    <Text
      accessibilityLanguage={LANGUAGE_TAGS[textLanguage]}
      lineBreakStrategyIOS="hangul-word"
      allowFontScaling={false}
      style={[
        fontStyle,
        { color, textAlign: align },
        style,
        { fontSize: getFontSize(fontSize, textLanguage) * scale, lineHeight: lineHeight * scale },
      ]}
      {...textProps}
    />
  );
}
