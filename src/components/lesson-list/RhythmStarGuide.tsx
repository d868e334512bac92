import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconDisc } from "@/components/ui/IconDisc";
import { LabelledGroup } from "@/components/ui/LabelledGroup";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { colors } from "@/theme/colors";

const DISC_SIZE = 36;

const CRITERIA = [
  { name: "speed", icon: "speedometer" },
  { name: "pauses", icon: "pause" },
  { name: "lively", icon: "sine-wave" },
] as const;

/** What each of a Rhythm sentence's three stars is given for. */
export function RhythmStarGuide(): ReactElement {
  const { t } = useTranslation();
  return (
    <LabelledGroup label={t("lessonList.starGuide.title")}>
      <ListGroup>
        {CRITERIA.map(({ name, icon }) => (
          <ListRow
            key={name}
            title={t(`lessonList.starGuide.${name}.title`)}
            subtitle={t(`lessonList.starGuide.${name}.description`)}
            leading={
              <IconDisc
                icon={icon}
                size={DISC_SIZE}
                color={colors.starStrong}
                backgroundColor={colors.starSoft}
              />
            }
          />
        ))}
      </ListGroup>
    </LabelledGroup>
  );
}
