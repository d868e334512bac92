import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSectionProgress } from "@/components/lesson-list/useSectionProgress";
import { Icon } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { TopicBadge } from "@/components/ui/TopicBadge";
import { getLessons } from "@/data/course";
import { canOpenLesson } from "@/domain/access";
import { useEntitlement } from "@/hooks/useEntitlement";
import { useSettings } from "@/hooks/useSettings";
import { useRootNavigation } from "@/navigation/routes";
import { colors } from "@/theme/colors";

export function MixedTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { level } = useSettings();
  const { isPremium } = useEntitlement();
  const { completedLessonCount, lessonCount } = useSectionProgress("mixed");
  const isLocked = !getLessons(level, "mixed").some((lesson) => canOpenLesson(lesson, isPremium));
  const name = t("sections.mixed");
  const progress = t("home.lessonProgress", { done: completedLessonCount, count: lessonCount });

  function openSection(): void {
    if (isLocked) navigation.navigate("Paywall");
    else navigation.navigate("LessonList", { section: "mixed" });
  }

  return (
    <ListGroup>
      <ListRow
        title={name}
        subtitle={completedLessonCount > 0 ? progress : t("home.mixedDescription")}
        aria-label={t("home.sectionLabel", {
          section: name,
          status: isLocked ? t("common.locked") : progress,
        })}
        leading={<TopicBadge topic="mixed" />}
        trailing={<Icon name={isLocked ? "lock" : "chevron-right"} color={colors.secondaryText} />}
        onPress={openSection}
      />
    </ListGroup>
  );
}
