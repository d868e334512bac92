import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { playHaptic } from "@/services/haptics";
import { colors } from "@/theme/colors";
import { radii, spacing } from "@/theme/layout";

import { useIsCompactLayout } from "./useIsCompactLayout";

const STAR_SIZE = 22;
const STAR_INTERVAL_MS = 220;
const STAR_TIMING = { duration: 320, easing: Easing.out(Easing.back(3)) };

interface Star {
  name: string;
  isEarned: boolean;
}

export function StarChips({ stars }: { stars: Star[] }): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.chips}>
      {stars.map(({ name, isEarned }, index) => (
        <View
          key={name}
          accessible
          role="img"
          aria-label={t(isEarned ? "stars.earned" : "stars.notEarned", { name })}
          style={[styles.chip, isCompact && styles.compactChip, isEarned && styles.earnedChip]}
        >
          {isEarned ? (
            <EarnedStar delayMs={(index + 1) * STAR_INTERVAL_MS} />
          ) : (
            <Icon name="star-outline" color={colors.outline} size={STAR_SIZE} />
          )}
          <AppText
            variant="secondary"
            weight={800}
            color={isEarned ? colors.text : colors.secondaryText}
            style={styles.name}
          >
            {name}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function EarnedStar({ delayMs }: { delayMs: number }): ReactElement {
  const scale = useSharedValue(0);
  useEffect(() => {
    scale.set(withDelay(delayMs, withTiming(1, STAR_TIMING)));
    const timer = setTimeout(() => playHaptic("star"), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={scaleStyle}>
      <Icon name="star" color={colors.star} size={STAR_SIZE} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs + spacing.xxs },
  chip: {
    flexGrow: 1,
    padding: spacing.sm,
    borderRadius: radii.small,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    backgroundColor: colors.background,
  },
  compactChip: { padding: spacing.xs },
  earnedChip: { backgroundColor: colors.starSoft },
  name: { flexShrink: 1 },
});
