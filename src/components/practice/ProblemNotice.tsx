import { openSettings } from "expo-linking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import type { IconName } from "@/components/ui/Icon";
import { IconDisc } from "@/components/ui/IconDisc";
import type { CaptureProblem } from "@/services/attemptCapture";
import { colors } from "@/theme/colors";
import { spacing } from "@/theme/layout";

import { StatusCard } from "./StatusCard";

type Problem = CaptureProblem | "playbackFailed" | "endingNotHeard";

const ICON_BY_PROBLEM: Record<Problem, IconName> = {
  permissionRefused: "microphone-off",
  microphoneFailed: "microphone-question",
  noSpeech: "ear-hearing",
  interrupted: "pause",
  playbackFailed: "volume-off",
  endingNotHeard: "ear-hearing",
};

export function ProblemNotice({ problem }: { problem: Problem }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusCard
      illustration={
        <IconDisc
          icon={ICON_BY_PROBLEM[problem]}
          backgroundColor={colors.starSoft}
          color={colors.starStrong}
        />
      }
      title={t(`practice.problems.${problem}.title`)}
      message={t(`practice.problems.${problem}.message`)}
    >
      {problem === "permissionRefused" && (
        <Button
          isCompact
          variant="dark"
          style={styles.action}
          icon="cog"
          label={t("practice.openSettings")}
          onPress={() => void openSettings()}
        />
      )}
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  action: { marginVertical: spacing.xs },
});
