import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LANGUAGES, type Language } from "@/domain/settings";
import { useSettings, useUpdateSettings } from "@/hooks/useSettings";
import { LANGUAGE_NAMES } from "@/i18n/languages";

import { OptionCard, optionStyles } from "./OptionCard";

interface LanguageOptionsProps {
  /** Called after the setting is updated. */
  onSelected?: () => void;
}

export function LanguageOptions({ onSelected }: LanguageOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { explLang } = useSettings();
  const updateSettings = useUpdateSettings();

  function selectLanguage(language: Language): void {
    updateSettings({ explLang: language });
    onSelected?.();
  }

  return (
    <View role="radiogroup" aria-label={t("settings.names.explLang")} style={optionStyles.list}>
      {LANGUAGES.map((language) => (
        <OptionCard
          key={language}
          title={LANGUAGE_NAMES[language]}
          titleLanguage={language}
          isSelected={language === explLang}
          onSelect={() => selectLanguage(language)}
        />
      ))}
    </View>
  );
}
