import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { colors, DISABLED_OPACITY, primaryColors, type ColorSet } from "@/theme/colors";
import { radii, sizes, spacing } from "@/theme/layout";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

/** `inverse`, `shaded` and `inverseText` are for a background in the colour set's `base`. */
export type ButtonVariant =
  | "primary"
  | "soft"
  | "surface"
  | "dark"
  | "danger"
  | "text"
  | "dangerText"
  | "inverse"
  | "shaded"
  | "inverseText";

interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  variant?: ButtonVariant;
  colorSet?: ColorSet;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner in place of the icon and disables the button. */
  isBusy?: boolean;
  /** Fades the button. It follows `disabled` unless set. */
  isDimmed?: boolean;
}

function getButtonColors(
  variant: ButtonVariant,
  colorSet: ColorSet,
): { background: string; foreground: string } {
  return {
    primary: { background: colorSet.base, foreground: colors.inverseText },
    soft: { background: colorSet.soft, foreground: colorSet.strong },
    surface: { background: colors.surface, foreground: colors.text },
    dark: { background: colors.text, foreground: colors.inverseText },
    danger: { background: colors.danger, foreground: colors.inverseText },
    text: { background: colors.transparent, foreground: colorSet.base },
    dangerText: { background: colors.transparent, foreground: colors.danger },
    inverse: { background: colors.surface, foreground: colorSet.strong },
    shaded: { background: colors.shade, foreground: colors.inverseText },
    inverseText: { background: colors.transparent, foreground: colors.inverseText },
  }[variant];
}

export function Button({
  label,
  variant = "primary",
  colorSet = primaryColors,
  icon,
  isCompact = false,
  isBusy = false,
  disabled,
  isDimmed = disabled === true,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { background, foreground } = getButtonColors(variant, colorSet);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDimmed && styles.dimmed,
        { backgroundColor: background },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={foreground} />}
      {icon && !isBusy && (
        <Icon name={icon} color={foreground} size={isCompact ? sizes.iconSmall : sizes.icon} />
      )}
      <AppText
        variant={isCompact ? "secondary" : "button"}
        weight={800}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.buttonHeight,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.medium, gap: spacing.xs },
  dimmed: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
