import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup } from "@/components/ui/ListGroup";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { getLessons } from "@/data/course";
import { useSettings } from "@/hooks/useSettings";
import type { RootScreenProps } from "@/navigation/routes";

import { LessonRow } from "./LessonRow";
import { LevelSummaryCard } from "./LevelSummaryCard";
import { PatternLinks } from "./PatternLinks";
import { RhythmStarGuide } from "./RhythmStarGuide";

export function LessonListScreen({ route }: RootScreenProps<"LessonList">): ReactElement {
  const { section } = route.params;
  const { t } = useTranslation();
  const { level } = useSettings();
  const lessons = getLessons(level, section);
  return (
    <Screen header={<ScreenHeader title={t(`sections.${section}`)} />}>
      <LevelSummaryCard section={section} sentencesPerLesson={lessons[0].sentenceIds.length} />
      <ListGroup>
        {lessons.map((lesson) => (
          <LessonRow key={lesson.id} lesson={lesson} />
        ))}
      </ListGroup>
      {section === "rhythm" && <RhythmStarGuide />}
      {section === "mixed" && <PatternLinks />}
    </Screen>
  );
}
