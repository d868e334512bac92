import { useTranslation } from "react-i18next";

import type { Level } from "@/domain/content";
import { getGradeRange, getRegionalLevelName, type LevelName } from "@/domain/gradeNames";
import { useSettings } from "@/hooks/useSettings";
import { useLanguage } from "@/i18n/useLanguage";

/** The name of `level` in the selected grade system. */
export function useLevelName(level: Level): LevelName {
  const { t } = useTranslation();
  const language = useLanguage();
  const { gradeSystem } = useSettings();
  if (gradeSystem === "adult") return { text: t(`levels.adult.${level}`), language };
  if (gradeSystem === "general")
    return { text: t("levels.grades", getGradeRange(level)), language };
  return getRegionalLevelName(gradeSystem, level);
}
