import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/theme/colors";
import { radii, sizes } from "@/theme/layout";

import { Icon, type IconName } from "./Icon";

const ICON_FRACTION = 0.58;

interface IconDiscProps {
  icon: IconName;
  backgroundColor: string;
  color?: string;
  size?: number;
}

export function IconDisc({
  icon,
  backgroundColor,
  color = colors.inverseText,
  size = sizes.touchTarget,
}: IconDiscProps): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} color={color} size={Math.round(size * ICON_FRACTION)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radii.pill, alignItems: "center", justifyContent: "center" },
});
