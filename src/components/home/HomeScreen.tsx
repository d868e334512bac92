import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SaveFailureNotice } from "@/components/app-shell/SaveFailureNotice";
import { LabelledGroup } from "@/components/ui/LabelledGroup";
import { Screen } from "@/components/ui/Screen";
import { TileGrid } from "@/components/ui/TileGrid";
import { getLessons } from "@/data/course";
import { sectionSchema } from "@/domain/content";
import { selectContinueTarget, type ContinueTarget } from "@/domain/lessonSelection";
import { useEntitlement } from "@/hooks/useEntitlement";
import { useLessonResults, useUnfinishedLesson } from "@/hooks/useProgress";
import { useSettings } from "@/hooks/useSettings";
import { useRootNavigation } from "@/navigation/routes";

import { CompletionCard } from "./CompletionCard";
import { ContinueCard } from "./ContinueCard";
import { HomeHeader } from "./HomeHeader";
import { MixedTile } from "./MixedTile";
import { MoreApps } from "./MoreApps";
import { SectionTile } from "./SectionTile";

function useContinueTarget(): ContinueTarget {
  const { level } = useSettings();
  const { isPremium } = useEntitlement();
  const lessonResults = useLessonResults();
  const unfinishedLesson = useUnfinishedLesson();
  const levelLessons = sectionSchema.options.flatMap((section) => getLessons(level, section));
  return selectContinueTarget({ levelLessons, lessonResults, unfinishedLesson, isPremium });
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const target = useContinueTarget();
  return (
    <Screen hasTabBar>
      <HomeHeader />
      <SaveFailureNotice />
      <ContinueCard target={target} />
      {target.kind === "freeLessonsDone" && (
        <CompletionCard
          milestone="freeLessonsDone"
          onAction={() => navigation.navigate("Paywall")}
        />
      )}
      {target.kind === "allDone" && (
        <CompletionCard
          milestone="levelDone"
          onAction={() => navigation.navigate("SettingPicker", { setting: "level" })}
        />
      )}
      <LabelledGroup label={t("home.practise")}>
        <TileGrid>
          <SectionTile section="intonation" />
          <SectionTile section="rhythm" />
        </TileGrid>
        <MixedTile />
      </LabelledGroup>
      <MoreApps />
    </Screen>
  );
}
