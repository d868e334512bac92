import type { ReactElement } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";

import type { Language } from "@/domain/settings";
import { LANGUAGE_TAGS } from "@/i18n/languages";
import { useLanguage } from "@/i18n/useLanguage";
import { colors } from "@/theme/colors";
import {
  getFontStyle,
  MAXIMUM_FONT_SCALE,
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
}

export function AppText({
  variant = "body",
  color = colors.text,
  weight,
  align,
  language,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const interfaceLanguage = useLanguage();
  const textLanguage = language ?? interfaceLanguage;
  const { weight: variantWeight, ...metrics } = textVariants[variant];
  const fontStyle = getFontStyle(weight ?? variantWeight, textLanguage);
  return (
    <Text
      accessibilityLanguage={LANGUAGE_TAGS[textLanguage]}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      style={[metrics, fontStyle, { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
