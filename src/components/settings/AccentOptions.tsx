import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IconDisc } from "@/components/ui/IconDisc";
import { Mascot } from "@/components/ui/Mascot";
import { Notice } from "@/components/ui/Notice";
import { Touchable } from "@/components/ui/Touchable";
import { useIsShortWindow } from "@/components/ui/useIsShortWindow";
import { getExampleSentence } from "@/data/course";
import { ACCENTS, type Accent } from "@/domain/content";
import { usePlayback } from "@/hooks/usePlayback";
import { useSettings, useUpdateSettings } from "@/hooks/useSettings";
import { colors, primaryColors } from "@/theme/colors";
import { spacing } from "@/theme/layout";

import { OptionCard, optionStyles } from "./OptionCard";

const MASCOT_SIZE = 72;

export function AccentOptions(): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { playModel, stop, activeSource, hasFailed } = usePlayback();
  const [lastPlayedAccent, setLastPlayedAccent] = useState<Accent | null>(null);
  const playingAccent = activeSource === null ? null : lastPlayedAccent;
  const sentence = getExampleSentence(settings.level, "yesno");

  function togglePlayback(accent: Accent): void {
    if (accent === playingAccent) {
      stop();
      return;
    }
    setLastPlayedAccent(accent);
    playModel(sentence, accent, "normal");
  }

  return (
    <>
      <Card backgroundColor={colors.starSoft} style={styles.sample}>
        {!isShortWindow && <Mascot size={MASCOT_SIZE} />}
        <AppText variant="secondary" weight={700} color={colors.starStrong} align="center">
          {t("accents.sampleLabel")}
        </AppText>
        <AppText variant="subtitle" language="en" align="center">
          {sentence.text}
        </AppText>
      </Card>
      <View role="radiogroup" aria-label={t("settings.names.accent")} style={optionStyles.list}>
        {ACCENTS.map((accent) => (
          <OptionCard
            key={accent}
            title={t(`accents.${accent}.name`)}
            subtitle={t(`accents.${accent}.description`)}
            isSelected={accent === settings.accent}
            onSelect={() => updateSettings({ accent })}
            accessory={
              <Touchable
                aria-label={
                  accent === playingAccent ? t("accents.stop") : t(`accents.${accent}.listen`)
                }
                style={styles.playButton}
                onPress={() => togglePlayback(accent)}
              >
                <IconDisc
                  icon={accent === playingAccent ? "stop" : "volume-high"}
                  backgroundColor={primaryColors.base}
                />
              </Touchable>
            }
          />
        ))}
      </View>
      {hasFailed && (
        <Notice
          tone="warning"
          icon="volume-off"
          title={t("accents.playbackFailedTitle")}
          message={t("accents.playbackFailedMessage")}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sample: { alignItems: "center", gap: spacing.xs },
  playButton: { paddingRight: spacing.md, paddingVertical: spacing.md, justifyContent: "center" },
});
