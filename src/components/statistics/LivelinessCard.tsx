import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LIVELY_THRESHOLD_SEMITONES } from "@/analysis/constants";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import type { LivelinessTrendDay } from "@/domain/statistics";
import { formatDate } from "@/i18n/formatDate";
import { useLanguage } from "@/i18n/useLanguage";
import { colors } from "@/theme/colors";
import { spacing } from "@/theme/layout";

import { LivelinessChart } from "./LivelinessChart";

function isLivelyDay({ meanLivelinessSemitones }: LivelinessTrendDay): boolean {
  return meanLivelinessSemitones !== null && meanLivelinessSemitones >= LIVELY_THRESHOLD_SEMITONES;
}

export function LivelinessCard({ trend }: { trend: LivelinessTrendDay[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const practiceDays = trend.filter((day) => day.meanLivelinessSemitones !== null);

  function describeDay(day: LivelinessTrendDay): string {
    const date = formatDate(parseISO(day.localDate), "dayAndMonth", language);
    return t(`statistics.liveliness.${isLivelyDay(day) ? "livelyDay" : "flatDay"}`, { date });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {t("statistics.liveliness.title")}
        </AppText>
        <AppText variant="secondary" color={colors.secondaryText}>
          {t("statistics.liveliness.period")}
        </AppText>
      </View>
      {practiceDays.length === 0 ? (
        <AppText variant="secondary" color={colors.secondaryText}>
          {t("statistics.liveliness.empty")}
        </AppText>
      ) : (
        <>
          <LivelinessChart
            trend={trend}
            description={t("statistics.liveliness.chartLabel", {
              days: practiceDays.map(describeDay).reverse().join(" "),
            })}
          />
          <AppText variant="secondary" weight={700}>
            {t("statistics.liveliness.summary", {
              livelyDayCount: practiceDays.filter(isLivelyDay).length,
              count: practiceDays.length,
            })}
          </AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
});
