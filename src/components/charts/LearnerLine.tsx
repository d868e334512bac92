import { useEffect, useSyncExternalStore, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { G, Path } from "react-native-svg";

import type { Sentence } from "@/domain/content";
import { createLiveLine, type AlignedAttempt, type PitchLine } from "@/domain/pitchLine";
import type { LiveCapture } from "@/services/liveCapture";
import { colors } from "@/theme/colors";
import { radii } from "@/theme/layout";

import { createPath, type ChartScale } from "./chartScale";

const SETTLE_TIMING = { duration: 450, easing: Easing.out(Easing.cubic) };
const MARKER_SIZE = 18;

function LearnerStroke({ line, scale }: { line: PitchLine; scale: ChartScale }): ReactElement {
  const path = createPath(line.segments, scale);
  return (
    <Svg width={scale.width} height={scale.height} style={StyleSheet.absoluteFill}>
      <G fill="none" stroke={colors.text} strokeLinecap="round" strokeLinejoin="round">
        <Path d={createPath(line.dottedGaps, scale)} strokeWidth={2.5} strokeDasharray="0.5 5.5" />
        <Path d={path} stroke={colors.surface} strokeWidth={7.5} />
        <Path testID="learner-line" d={path} strokeWidth={4} />
      </G>
    </Svg>
  );
}

/** A dot whose centre lies at its parent's origin. */
export function LearnerMarker(): ReactElement {
  return <View style={styles.marker} />;
}

interface LiveLineProps {
  liveCapture: LiveCapture;
  sentence: Sentence;
  scale: ChartScale;
}

export function LiveLine({ liveCapture, sentence, scale }: LiveLineProps): ReactElement | null {
  const { contour } = useSyncExternalStore(liveCapture.subscribe, liveCapture.getSnapshot);
  const line = createLiveLine(contour, sentence);
  const lastPoint = line.segments.at(-1)?.at(-1);
  if (!lastPoint) return null;
  const transform = [
    { translateX: scale.getX(lastPoint.modelMs) },
    { translateY: scale.getY(lastPoint.semitones) },
  ];
  return (
    <>
      <LearnerStroke line={line} scale={scale} />
      <View style={[styles.markerOrigin, { transform }]}>
        <LearnerMarker />
      </View>
    </>
  );
}

interface SettledLineProps {
  attempt: AlignedAttempt;
  sentence: Sentence;
  scale: ChartScale;
}

/** The finished line, which stretches from the live line's length to the model's. */
export function SettledLine({ attempt, sentence, scale }: SettledLineProps): ReactElement {
  const horizontalScale = useSharedValue(
    Math.min(1, attempt.durationMs / sentence.modelDurationMs),
  );
  useEffect(() => horizontalScale.set(withTiming(1, SETTLE_TIMING)), [horizontalScale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: horizontalScale.get() }] }));
  return (
    <Animated.View style={[styles.settling, scaleStyle]}>
      <LearnerStroke line={attempt.line} scale={scale} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  settling: { ...StyleSheet.absoluteFill, transformOrigin: "left center" },
  markerOrigin: { position: "absolute", top: 0, left: 0 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    top: -MARKER_SIZE / 2,
    left: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.star,
    backgroundColor: colors.text,
  },
});
