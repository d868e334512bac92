import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ComponentProps, ReactElement } from "react";

import { colors } from "@/theme/colors";
import { sizes } from "@/theme/layout";

export type IconName = ComponentProps<typeof MaterialCommunityIcons>["name"];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon. The control or row around it carries the accessibility label. */
export function Icon({ name, size = sizes.icon, color = colors.text }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
}
