import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/theme/colors";
import { radii, spacing } from "@/theme/layout";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color: string;
  trackColor?: string;
}

/** A decorative bar. The text beside it states the same value. */
export function ProgressBar({
  fraction,
  color,
  trackColor = colors.border,
}: ProgressBarProps): ReactElement {
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: trackColor }]}>
      <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: spacing.sm, borderRadius: radii.pill, overflow: "hidden" },
  fill: { height: "100%", borderRadius: radii.pill },
});
