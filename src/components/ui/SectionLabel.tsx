import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { colors } from "@/theme/colors";

import { AppText, type AppTextProps } from "./AppText";

/** The small upper-case heading above a group. */
export function SectionLabel({ style, ...textProps }: AppTextProps): ReactElement {
  return (
    <AppText
      role="heading"
      variant="label"
      color={colors.secondaryText}
      style={[styles.label, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  label: { textTransform: "uppercase", letterSpacing: 0.8 },
});
