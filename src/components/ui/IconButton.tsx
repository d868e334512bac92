import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { sizes } from "@/theme/layout";

import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

const ICON_SIZE = 26;

interface IconButtonProps extends Omit<TouchableProps, "children" | "style"> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: string;
}

export function IconButton({
  icon,
  label,
  color,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <Icon name={icon} color={color} size={ICON_SIZE} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
