import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/Icon";
import { LabelledGroup } from "@/components/ui/LabelledGroup";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { TopicBadge } from "@/components/ui/TopicBadge";
import { PATTERNS } from "@/domain/content";
import { useRootNavigation } from "@/navigation/routes";
import { colors } from "@/theme/colors";

const BADGE_SIZE = 36;

/** Links to the five explanations, because a Mixed lesson has none of its own. */
export function PatternLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <LabelledGroup label={t("lessonList.patterns")}>
      <ListGroup>
        {PATTERNS.map((topic) => (
          <ListRow
            key={topic}
            title={t(`topics.${topic}`)}
            aria-label={t("lessonList.explanationLabel", { topic: t(`topics.${topic}`) })}
            leading={<TopicBadge topic={topic} size={BADGE_SIZE} />}
            trailing={<Icon name="chevron-right" color={colors.outline} />}
            onPress={() => navigation.navigate("Explanation", { topic })}
          />
        ))}
      </ListGroup>
    </LabelledGroup>
  );
}
