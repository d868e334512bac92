import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { LabelledGroup } from "@/components/ui/LabelledGroup";
import { LEVELS, type Level } from "@/domain/content";
import { colors } from "@/theme/colors";
import { spacing } from "@/theme/layout";

import { useLevelName } from "./useLevelName";

/** The six level names of the selected grade system. */
export function LevelNamesPreview(): ReactElement {
  const { t } = useTranslation();
  return (
    <LabelledGroup label={t("settings.levelNames")}>
      <Card style={styles.card}>
        {LEVELS.map((level) => (
          <LevelNameLine key={level} level={level} />
        ))}
      </Card>
    </LabelledGroup>
  );
}

function LevelNameLine({ level }: { level: Level }): ReactElement {
  const { t } = useTranslation();
  const levelName = useLevelName(level);
  return (
    <AppText color={colors.secondaryText}>
      {t("lessonList.level", { number: level, name: levelName.text })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
