import { parseISO } from "date-fns/parseISO";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Path, Rect } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import type { LivelinessTrendDay } from "@/domain/statistics";
import { formatDate } from "@/i18n/formatDate";
import { useLanguage } from "@/i18n/useLanguage";
import { colors, primaryColors, topicColors } from "@/theme/colors";
import { radii, spacing } from "@/theme/layout";

import { computeTrendLayout } from "./trendLayout";

const PLOT_HEIGHT = 120;
const PLOT_INSET = 14;
const POINT_RADIUS = 3;
const LATEST_POINT_RADIUS = 6;
const LIVELY_COLORS = topicColors.rhythm;

interface LivelinessChartProps {
  trend: LivelinessTrendDay[];
  /** The chart in words, for screen readers. */
  description: string;
}

/** The zone labels lie above and below the plot, so the line cannot cross them at any text size. */
export function LivelinessChart({ trend, description }: LivelinessChartProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [width, setWidth] = useState(0);
  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.zones}>
        <View style={styles.livelyLabel}>
          <AppText variant="label" color={LIVELY_COLORS.strong}>
            {t("statistics.liveliness.lively")}
          </AppText>
        </View>
        <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          {width > 0 && <TrendPlot trend={trend} width={width} />}
        </View>
        <AppText variant="label" color={colors.secondaryText} style={styles.flatLabel}>
          {t("statistics.liveliness.flat")}
        </AppText>
      </View>
      <View style={styles.dates}>
        <AppText variant="caption" color={colors.secondaryText}>
          {formatDate(parseISO(trend[0].localDate), "dayAndMonth", language)}
        </AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {t("statistics.liveliness.today")}
        </AppText>
      </View>
    </View>
  );
}

function TrendPlot({ trend, width }: { trend: LivelinessTrendDay[]; width: number }): ReactElement {
  const { points, linePath, thresholdY } = computeTrendLayout(trend, {
    width,
    height: PLOT_HEIGHT,
    inset: PLOT_INSET,
  });
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Rect width={width} height={thresholdY} fill={LIVELY_COLORS.soft} />
      <Line
        x2={width}
        y1={thresholdY}
        y2={thresholdY}
        stroke={LIVELY_COLORS.base}
        strokeDasharray={[4, 4]}
      />
      <Path
        d={linePath}
        fill="none"
        stroke={primaryColors.base}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      {points.map(({ localDate, x, y }, index) => {
        const isLatest = index === points.length - 1;
        return (
          <Circle
            key={localDate}
            cx={x}
            cy={y}
            r={isLatest ? LATEST_POINT_RADIUS : POINT_RADIUS}
            fill={isLatest ? primaryColors.base : colors.surface}
            stroke={isLatest ? colors.surface : primaryColors.base}
            strokeWidth={2}
          />
        );
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  zones: { borderRadius: radii.small, overflow: "hidden", backgroundColor: colors.background },
  livelyLabel: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: LIVELY_COLORS.soft,
  },
  plot: { height: PLOT_HEIGHT },
  flatLabel: { paddingBottom: spacing.sm, paddingHorizontal: spacing.md },
  dates: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
