import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { useStreak } from "@/hooks/useStreak";
import { formatDate } from "@/i18n/formatDate";
import { useLanguage } from "@/i18n/useLanguage";
import { colors } from "@/theme/colors";
import { radii, sizes, spacing } from "@/theme/layout";

const FLAME_SIZE = 44;
const DAY_MARK_SIZE = 30;

export function StreakCard(): ReactElement {
  const { t } = useTranslation();
  const { currentDayCount, bestDayCount, lastSevenDays } = useStreak();
  const hasStreak = currentDayCount > 0;
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Icon name="fire" size={FLAME_SIZE} color={hasStreak ? colors.streak : colors.outline} />
        <View style={styles.summaryText}>
          <AppText role="heading" variant="heading">
            {hasStreak
              ? t("statistics.streak.current", { count: currentDayCount })
              : t("statistics.streak.none")}
          </AppText>
          <AppText variant="secondary" color={colors.secondaryText}>
            {t("statistics.streak.best", { count: bestDayCount })}
          </AppText>
        </View>
      </View>
      <View style={styles.week}>
        {lastSevenDays.map((day, index) => (
          <DayMark key={day.localDate} {...day} isToday={index === lastSevenDays.length - 1} />
        ))}
      </View>
    </Card>
  );
}

interface DayMarkProps {
  localDate: string;
  practised: boolean;
  isToday: boolean;
}

function DayMark({ localDate, practised, isToday }: DayMarkProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const date = parseISO(localDate);
  const status = practised ? "Practised" : "NotPractised";
  const label = isToday
    ? t(`statistics.streak.today${status}`)
    : t(`statistics.streak.day${status}`, { weekday: formatDate(date, "weekday", language) });
  return (
    <View accessible role="img" aria-label={label} style={styles.day}>
      <View style={[styles.mark, isToday && styles.todayMark, practised && styles.practisedMark]}>
        {practised && <Icon name="check-bold" size={sizes.iconSmall} color={colors.inverseText} />}
      </View>
      <AppText
        variant="caption"
        weight={isToday ? 900 : 700}
        color={isToday ? colors.text : colors.secondaryText}
      >
        {formatDate(date, "weekdayInitial", language)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.xs, marginLeft: -spacing.xs },
  summaryText: { flex: 1, marginLeft: spacing.xs },
  week: { flexDirection: "row", justifyContent: "space-between" },
  day: { alignItems: "center", gap: spacing.xs },
  mark: {
    width: DAY_MARK_SIZE,
    height: DAY_MARK_SIZE,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.border,
  },
  todayMark: { borderWidth: 2, borderColor: colors.streak, backgroundColor: colors.surface },
  practisedMark: { backgroundColor: colors.streak },
});
