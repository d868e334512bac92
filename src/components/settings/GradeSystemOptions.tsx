import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TileGrid } from "@/components/ui/TileGrid";
import { GRADE_SYSTEMS } from "@/domain/settings";
import { useSettings, useUpdateSettings } from "@/hooks/useSettings";

import { OptionCard } from "./OptionCard";

export function GradeSystemOptions(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <TileGrid role="radiogroup" aria-label={t("settings.names.gradeSystem")}>
      {GRADE_SYSTEMS.map((gradeSystem) => (
        <OptionCard
          key={gradeSystem}
          isCompact
          title={t(`gradeSystems.${gradeSystem}`)}
          isSelected={gradeSystem === settings.gradeSystem}
          onSelect={() => updateSettings({ gradeSystem })}
        />
      ))}
    </TileGrid>
  );
}
