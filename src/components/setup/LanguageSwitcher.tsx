import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { LanguageOptions } from "@/components/settings/LanguageOptions";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Sheet } from "@/components/ui/Sheet";
import { useSettings } from "@/hooks/useSettings";
import { LANGUAGE_NAMES } from "@/i18n/languages";

export function LanguageSwitcher(): ReactElement {
  const { t } = useTranslation();
  const { explLang } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <Chip
        hasOptions
        icon="translate"
        text={LANGUAGE_NAMES[explLang]}
        aria-label={t("setup.languageLabel", { language: LANGUAGE_NAMES[explLang] })}
        style={styles.chip}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet onClose={closeSheet}>
          <AppText role="heading" variant="subtitle">
            {t("settings.names.explLang")}
          </AppText>
          <LanguageOptions onSelected={closeSheet} />
          <Button variant="text" label={t("common.close")} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
