import { useSyncExternalStore, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { LiveCapture } from "@/services/liveCapture";
import { colors } from "@/theme/colors";
import { radii, spacing } from "@/theme/layout";

const METER_HEIGHT = 44;
const BAR_WIDTH = 6;

/** Bars whose newest level is in the middle, and moves outwards as it fades. */
export function LevelMeter({ liveCapture }: { liveCapture: LiveCapture }): ReactElement {
  const { inputLevels } = useSyncExternalStore(liveCapture.subscribe, liveCapture.getSnapshot);
  const heights = inputLevels.map(
    (level, age) => BAR_WIDTH + level * (1 - age / inputLevels.length) * (METER_HEIGHT - BAR_WIDTH),
  );
  return (
    <View aria-hidden testID="level-meter" style={styles.meter}>
      {[...heights.slice(1).reverse(), ...heights].map((height, index) => (
        <View key={index} style={[styles.bar, { height }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { height: METER_HEIGHT, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill, backgroundColor: colors.surface },
});
