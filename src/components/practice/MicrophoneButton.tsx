import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useAccessibilityFocus } from "@/hooks/useAccessibilityFocus";
import { colors } from "@/theme/colors";
import { radii, shadows, spacing } from "@/theme/layout";

import { MAX_CONTROL_FONT_SCALE } from "./RoundButton";
import { useIsCompactLayout } from "./useIsCompactLayout";

const DIAMETER = 104;
const COMPACT_DIAMETER = 72;

interface MicrophoneButtonProps {
  isCapturing: boolean;
  color: string;
  onPress(): void;
}

/** The screen's one large control: it starts the capture, and then ends it. */
export function MicrophoneButton({
  isCapturing,
  color,
  onPress,
}: MicrophoneButtonProps): ReactElement {
  const { t } = useTranslation();
  // Retry is gone once capture starts, and a reader that lost its focus would speak into it.
  const buttonRef = useAccessibilityFocus(isCapturing);
  const diameter = useIsCompactLayout() ? COMPACT_DIAMETER : DIAMETER;
  return (
    <Touchable
      aria-label={t(isCapturing ? "practice.done" : "practice.speakLabel")}
      ref={buttonRef}
      onPress={onPress}
      style={styles.button}
    >
      {/* Android loses the radius of a flattened view that later gains a colour. */}
      <View collapsable={false} style={[styles.halo, isCapturing && styles.activeHalo]}>
        <View style={[styles.disc, { width: diameter, height: diameter }]}>
          <Icon
            name={isCapturing ? "stop" : "microphone"}
            color={isCapturing ? colors.recording : color}
            size={diameter / 2}
          />
        </View>
      </View>
      <AppText
        weight={800}
        color={colors.inverseText}
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {t(isCapturing ? "practice.done" : "practice.speak")}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center" },
  halo: { padding: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.transparent },
  activeHalo: { backgroundColor: colors.halo },
  disc: {
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
});
