import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from "react-native-reanimated";

import type { PitchLine } from "@/domain/pitchLine";

import type { ChartScale } from "./chartScale";

interface PlayheadProps extends PropsWithChildren {
  line: PitchLine;
  scale: ChartScale;
  /** In the time base of the line's `sourceMs`. */
  positionMs: SharedValue<number>;
}

/** Moves the top left corner of `children` along `line`, on the UI thread. */
export function Playhead({
  line,
  scale,
  positionMs,
  children,
}: PlayheadProps): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  const points = line.segments.flat();
  const timesMs = points.map((point) => point.sourceMs);
  const xPositions = points.map((point) => scale.getX(point.modelMs));
  const yPositions = points.map((point) => scale.getY(point.semitones));
  const translation = useAnimatedStyle(() => ({
    transform: [
      { translateX: interpolate(positionMs.get(), timesMs, xPositions, Extrapolation.CLAMP) },
      { translateY: interpolate(positionMs.get(), timesMs, yPositions, Extrapolation.CLAMP) },
    ],
  }));
  if (isMotionReduced) return null;
  return (
    <Animated.View testID="playhead" style={[styles.playhead, translation]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  playhead: { position: "absolute", top: 0, left: 0 },
});
