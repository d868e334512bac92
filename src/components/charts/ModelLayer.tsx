import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { G, Line, Path } from "react-native-svg";

import { ENDING_WINDOW_MS } from "@/analysis/constants";
import { SectionLabel } from "@/components/ui/SectionLabel";
import type { Sentence } from "@/domain/content";
import type { PitchLine } from "@/domain/pitchLine";
import { colors, type ColorSet } from "@/theme/colors";
import { radii, spacing } from "@/theme/layout";

import { createPath, type ChartScale } from "./chartScale";

const GUIDE_OFFSETS_SEMITONES = [-4, 4];
const MIN_ENDING_ZONE_WIDTH = 64;
const BAND_WIDTH_BY_SECTION = { intonation: 18, rhythm: 13 };

interface ModelLayerProps {
  sentence: Sentence;
  line: PitchLine;
  scale: ChartScale;
  colorSet: ColorSet;
}

/** The chart's background: the ending zone, the guides and the model's line in its band. */
export function ModelLayer({ sentence, line, scale, colorSet }: ModelLayerProps): ReactElement {
  const { t } = useTranslation();
  const path = createPath(line.segments, scale);
  const endingZoneWidth = Math.max(
    MIN_ENDING_ZONE_WIDTH,
    scale.width - scale.getX(sentence.modelDurationMs - ENDING_WINDOW_MS),
  );
  return (
    <>
      {sentence.section === "intonation" && (
        <View style={[styles.endingZone, { width: endingZoneWidth }]}>
          <View style={[styles.endingTint, { backgroundColor: colorSet.soft }]} />
          <SectionLabel
            role="none"
            variant="caption"
            weight={800}
            color={colorSet.strong}
            align="center"
            allowFontScaling={false}
            style={styles.endingLabel}
          >
            {t("chart.ending")}
          </SectionLabel>
        </View>
      )}
      <Svg width={scale.width} height={scale.height} style={StyleSheet.absoluteFill}>
        <G stroke={colors.border} strokeWidth={1}>
          <Line x1={0} x2={scale.width} y1={scale.getY(0)} y2={scale.getY(0)} strokeWidth={1.5} />
          {GUIDE_OFFSETS_SEMITONES.map(scale.getY).map((y) => (
            <Line key={y} x1={0} x2={scale.width} y1={y} y2={y} strokeDasharray="4 5" />
          ))}
        </G>
        <G fill="none" stroke={colorSet.base} strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={path}
            strokeWidth={BAND_WIDTH_BY_SECTION[sentence.section]}
            strokeOpacity={0.2}
          />
          <Path testID="model-line" d={path} strokeWidth={3.5} />
        </G>
      </Svg>
    </>
  );
}

const styles = StyleSheet.create({
  endingZone: { position: "absolute", top: 0, right: 0, bottom: 0, justifyContent: "flex-end" },
  endingTint: { ...StyleSheet.absoluteFill, borderRadius: radii.small, opacity: 0.5 },
  endingLabel: { marginBottom: spacing.xs, letterSpacing: 0.2 },
});
