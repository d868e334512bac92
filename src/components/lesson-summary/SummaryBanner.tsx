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

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Mascot } from "@/components/ui/Mascot";
import { getMaximumLessonStars } from "@/domain/content";
import { countProgressStars, hasAttempt, type LessonProgress } from "@/domain/progress";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { colors, type ColorSet } from "@/theme/colors";
import { radii, spacing } from "@/theme/layout";
import { MAX_TITLE_FONT_SCALE } from "@/theme/typography";

const MASCOT_SIZE = 104;
const SPARKLE_FIELD_WIDTH = 288;
const SPARKLE_PATH = "M0-10Q1.5-1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5-10 0Q-1.5-1.5 0-10Z";
const SPARKLE_TRANSFORMS = [
  "translate(16 38) scale(1.1)",
  "translate(70 14) scale(0.6)",
  "translate(52 86) scale(0.7)",
  "translate(250 24) scale(0.9)",
  "translate(214 70) scale(0.55)",
  "translate(274 84) scale(1.2)",
];
const SCALE_TIMING = { duration: 600, easing: Easing.out(Easing.back(2)) };

interface SummaryBannerProps {
  progress: LessonProgress;
  isNewBest: boolean;
  colorSet: ColorSet;
}

export function SummaryBanner({ progress, isNewBest, colorSet }: SummaryBannerProps): ReactElement {
  const { t } = useTranslation();
  const hasAttempts = hasAttempt(progress);
  const total = {
    stars: countProgressStars(progress),
    maximum: getMaximumLessonStars(progress.lesson),
  };
  const title = t(hasAttempts ? "summary.title" : "summary.listenedTitle");
  useAnnouncement(
    `${title}\n${hasAttempts ? t("common.starCount", total) : t("summary.listenedMessage")}`,
  );

  return (
    <View style={styles.banner}>
      <View style={styles.artwork}>
        {total.stars > 0 && <Sparkles />}
        <Mascot size={MASCOT_SIZE} />
      </View>
      <AppText
        role="heading"
        variant="title"
        color={colors.inverseText}
        align="center"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      >
        {title}
      </AppText>
      {hasAttempts ? (
        <View style={styles.totalRow}>
          <View
            accessible
            role="img"
            aria-label={t("common.starCount", total)}
            style={styles.total}
          >
            <Icon name="star" color={colors.star} size={30} />
            <AppText variant="subtitle" color={colors.inverseText}>
              {t("summary.total", total)}
            </AppText>
          </View>
          {isNewBest && (
            <View style={styles.badge}>
              <AppText variant="label" color={colorSet.strong}>
                {t("summary.newBest")}
              </AppText>
            </View>
          )}
        </View>
      ) : (
        <AppText weight={700} color={colors.inverseText} align="center">
          {t("summary.listenedMessage")}
        </AppText>
      )}
    </View>
  );
}

function Sparkles(): ReactElement {
  const scale = useSharedValue(0.3);
  useEffect(() => scale.set(withTiming(1, SCALE_TIMING)), [scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, scaleStyle]}>
      <Svg width={SPARKLE_FIELD_WIDTH} height={MASCOT_SIZE}>
        {SPARKLE_TRANSFORMS.map((transform) => (
          <Path key={transform} d={SPARKLE_PATH} transform={transform} fill={colors.star} />
        ))}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: "center", paddingVertical: spacing.lg, gap: spacing.xs },
  artwork: { width: SPARKLE_FIELD_WIDTH, alignItems: "center" },
  totalRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  total: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  badge: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
