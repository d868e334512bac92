import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { StateMessage } from "@/components/ui/StateMessage";
import { useStatistics } from "@/hooks/useStatistics";
import { useRootNavigation } from "@/navigation/routes";
import { spacing } from "@/theme/layout";

import { AccuracyCard } from "./AccuracyCard";
import { LivelinessCard } from "./LivelinessCard";
import { ResetDataButton } from "./ResetDataButton";
import { StatisticsSkeleton } from "./StatisticsSkeleton";
import { StreakCard } from "./StreakCard";
import { WeakSpotsCard } from "./WeakSpotsCard";

export function StatisticsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen hasTabBar>
      <AppText role="heading" variant="title" style={styles.title}>
        {t("tabs.statistics")}
      </AppText>
      <StatisticsContent />
      <ResetDataButton />
    </Screen>
  );
}

function StatisticsContent(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data: statistics, isError, refetch } = useStatistics();

  if (isError) {
    return (
      <StateMessage title={t("statistics.errorTitle")} message={t("statistics.errorMessage")}>
        <Button icon="refresh" label={t("common.tryAgain")} onPress={() => void refetch()} />
      </StateMessage>
    );
  }
  if (statistics?.hasAttempts === false) {
    return (
      <StateMessage title={t("statistics.emptyTitle")} message={t("statistics.emptyMessage")}>
        <Button
          label={t("statistics.emptyAction")}
          onPress={() => navigation.navigate("LessonList", { section: "intonation" })}
        />
      </StateMessage>
    );
  }
  return (
    <>
      <StreakCard />
      {statistics ? (
        <>
          <AccuracyCard accuracies={statistics.patternAccuracies} />
          <WeakSpotsCard
            weakPatterns={statistics.weakPatterns}
            accuracies={statistics.patternAccuracies}
          />
          <LivelinessCard trend={statistics.livelinessTrend} />
        </>
      ) : (
        <StatisticsSkeleton />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.md },
});
