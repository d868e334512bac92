import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getSampleText } from "@/data/course";
import { LEVELS, type Level } from "@/domain/content";
import { useSettings, useUpdateSettings } from "@/hooks/useSettings";

import { OptionCard, optionStyles } from "./OptionCard";
import { useLevelName } from "./useLevelName";

function LevelOption({ level }: { level: Level }): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const levelName = useLevelName(level);
  const sampleText = getSampleText(level);
  return (
    <OptionCard
      title={levelName.text}
      titleLanguage={levelName.language}
      subtitle={sampleText}
      subtitleLanguage="en"
      label={t("levels.optionLabel", { name: levelName.text, sentence: sampleText })}
      isSelected={level === settings.level}
      onSelect={() => updateSettings({ level })}
    />
  );
}

export function LevelOptions(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t("settings.names.level")} style={optionStyles.list}>
      {LEVELS.map((level) => (
        <LevelOption key={level} level={level} />
      ))}
    </View>
  );
}
