import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, StyleSheet, View } from "react-native";

import { SettingOptions } from "@/components/settings/SettingOptions";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { useIsShortWindow } from "@/components/ui/useIsShortWindow";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useUpdateSettings } from "@/hooks/useSettings";
import { colors } from "@/theme/colors";
import { sizes, spacing } from "@/theme/layout";
import { MAX_TITLE_FONT_SCALE } from "@/theme/typography";

import { LanguageSwitcher } from "./LanguageSwitcher";
import { SetupArtwork } from "./SetupArtwork";

const STEPS = ["gradeSystem", "level", "accent"] as const;

export function SetupScreen(): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const updateSettings = useUpdateSettings();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex];
  const isFirstStep = stepIndex === 0;
  const isLastStep = stepIndex === STEPS.length - 1;
  const title = t(`setup.${step}Title`);
  useAnnouncement(title);

  // On the first step, Android Back keeps its default and leaves the app.
  useEffect(() => {
    if (stepIndex === 0) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  return (
    <Screen
      // A new key resets the scroll position for each step.
      key={step}
      header={
        <View style={styles.header}>
          {!isFirstStep && (
            <View style={styles.backButton}>
              <IconButton
                icon="arrow-left"
                label={t("common.back")}
                onPress={() => setStepIndex(stepIndex - 1)}
              />
            </View>
          )}
          <LanguageSwitcher />
        </View>
      }
      footer={
        isLastStep ? (
          <Button label={t("setup.finish")} onPress={() => updateSettings({ onboarded: true })} />
        ) : (
          <Button label={t("common.continue")} onPress={() => setStepIndex(stepIndex + 1)} />
        )
      }
    >
      {isFirstStep && !isShortWindow && <SetupArtwork />}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={isShortWindow ? "subtitle" : "title"}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText variant="secondary" color={colors.secondaryText}>
          {t("setup.step", { number: stepIndex + 1, total: STEPS.length })}
        </AppText>
      </View>
      {isFirstStep && <SectionLabel>{t("setup.gradeSystemQuestion")}</SectionLabel>}
      <SettingOptions setting={step} />
      {isFirstStep && (
        <View style={styles.privacy}>
          <Icon name="shield-check" color={colors.success} size={sizes.iconSmall} />
          <AppText variant="secondary" color={colors.secondaryText} style={styles.privacyText}>
            {t("setup.privacy")}
          </AppText>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingVertical: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  backButton: { marginLeft: -spacing.md },
  titles: { marginBottom: spacing.xs, gap: spacing.xs },
  privacy: {
    marginTop: "auto",
    paddingVertical: spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  privacyText: { flexShrink: 1 },
});
