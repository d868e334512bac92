import { arc } from "d3-shape";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { clamp } from "@/analysis/statistics";
import { AppText } from "@/components/ui/AppText";
import { SPEED_TOLERANCE, type SpeedCategory } from "@/domain/rhythmScoring";
import { colors, topicColors } from "@/theme/colors";
import { radii } from "@/theme/layout";

const RADIUS = 48;
const ARC_THICKNESS = 11;
const NEEDLE_LENGTH = 32;
const NEEDLE_WIDTH = 4;
const HUB_SIZE = 12;
const NEEDLE_TIMING = { duration: 700, easing: Easing.out(Easing.cubic) };

/** Each category spans this angle. Angles are in radians, clockwise from straight up. */
const SEGMENT_ANGLE = Math.PI / 3;
const MAX_NEEDLE_ANGLE = 1.35 * SEGMENT_ANGLE;
const CATEGORIES: SpeedCategory[] = ["slow", "natural", "fast"];

const createArcPath = arc().cornerRadius(ARC_THICKNESS / 2);
const SEGMENT_PATHS = CATEGORIES.map(
  (_, index) =>
    createArcPath({
      innerRadius: RADIUS - ARC_THICKNESS,
      outerRadius: RADIUS,
      startAngle: (index - 1.5) * SEGMENT_ANGLE,
      endAngle: (index - 0.5) * SEGMENT_ANGLE,
      padAngle: 0.06,
    }) ?? "",
);

interface SpeedGaugeProps {
  speedRatio: number;
  speedCategory: SpeedCategory;
}

export function SpeedGauge({ speedRatio, speedCategory }: SpeedGaugeProps): ReactElement {
  const { t } = useTranslation();
  const targetAngle = clamp(
    ((speedRatio - 1) / SPEED_TOLERANCE) * (SEGMENT_ANGLE / 2),
    -MAX_NEEDLE_ANGLE,
    MAX_NEEDLE_ANGLE,
  );
  const angle = useSharedValue(-MAX_NEEDLE_ANGLE);
  useEffect(() => angle.set(withTiming(targetAngle, NEEDLE_TIMING)), [angle, targetAngle]);
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angle.get().toFixed(3)}rad` }],
  }));
  const activeColor = speedCategory === "natural" ? topicColors.rhythm.base : colors.warning;

  return (
    <View aria-hidden testID="speed-gauge" style={styles.gauge}>
      <Svg
        width={2 * RADIUS}
        height={RADIUS}
        viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${RADIUS}`}
      >
        {CATEGORIES.map((category, index) => (
          <Path
            key={category}
            d={SEGMENT_PATHS[index]}
            fill={category === speedCategory ? activeColor : colors.border}
          />
        ))}
      </Svg>
      <Animated.View style={[styles.needleAxis, rotation]}>
        <View style={styles.needle} />
      </Animated.View>
      <View style={styles.hub} />
      <View style={styles.labels}>
        {(["slow", "fast"] as const).map((category) => (
          <AppText
            key={category}
            variant="caption"
            color={colors.secondaryText}
            allowFontScaling={false}
          >
            {t(`rhythm.gauge.${category}`)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: 2 * RADIUS },
  // Twice the needle's length, so that rotating about its centre pivots the needle on the hub.
  needleAxis: {
    position: "absolute",
    top: RADIUS - NEEDLE_LENGTH,
    left: RADIUS - NEEDLE_WIDTH / 2,
    width: NEEDLE_WIDTH,
    height: 2 * NEEDLE_LENGTH,
  },
  needle: { height: NEEDLE_LENGTH, borderRadius: radii.pill, backgroundColor: colors.text },
  hub: {
    position: "absolute",
    top: RADIUS - HUB_SIZE / 2,
    left: RADIUS - HUB_SIZE / 2,
    width: HUB_SIZE,
    height: HUB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  labels: { flexDirection: "row", justifyContent: "space-between", marginTop: HUB_SIZE / 4 },
});
