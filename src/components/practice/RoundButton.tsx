import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import type { IconName } from "@/components/ui/Icon";
import { IconDisc } from "@/components/ui/IconDisc";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { colors, DISABLED_OPACITY } from "@/theme/colors";
import { sizes, spacing } from "@/theme/layout";

/** The controls are pinned, so their labels must leave room for the content above. */
export const MAX_CONTROL_FONT_SCALE = 1.4;

interface RoundButtonProps extends Omit<TouchableProps, "children" | "style"> {
  label: string;
  icon: IconName;
}

/** A secondary control on the full-colour background, with its label underneath. */
export function RoundButton({ label, icon, ...touchableProps }: RoundButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, touchableProps.disabled && styles.disabled]}
      {...touchableProps}
    >
      <IconDisc icon={icon} backgroundColor={colors.shade} size={sizes.buttonHeight} />
      <AppText
        variant="secondary"
        weight={800}
        color={colors.inverseText}
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: "center", gap: spacing.xs },
  disabled: { opacity: DISABLED_OPACITY },
});
