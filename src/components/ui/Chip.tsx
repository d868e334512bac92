import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Language } from "@/domain/settings";
import { colors } from "@/theme/colors";
import { radii, sizes, spacing } from "@/theme/layout";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends Omit<TouchableProps, "children"> {
  text: string;
  textLanguage?: Language;
  icon?: IconName;
  iconColor?: string;
  /** Adds a chevron, for a chip that opens a list of choices. */
  hasOptions?: boolean;
}

/** A small rounded button that shows a current value. */
export function Chip({
  text,
  textLanguage,
  icon,
  iconColor,
  hasOptions = false,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  return (
    <Touchable style={[styles.chip, style]} {...touchableProps}>
      {icon && <Icon name={icon} color={iconColor} size={sizes.iconSmall} />}
      <AppText weight={800} language={textLanguage} style={styles.text}>
        {text}
      </AppText>
      {hasOptions && <Icon name="chevron-down" size={sizes.iconSmall} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
});
