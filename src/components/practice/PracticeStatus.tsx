import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import type { Sentence } from "@/domain/content";
import { isRhythmAttempt, type AlignedAttempt } from "@/domain/pitchLine";
import type { AttemptState, ScoredAttempt } from "@/hooks/attemptReducer";
import { colors } from "@/theme/colors";
import { spacing } from "@/theme/layout";

import { IntonationResultCard } from "./IntonationResultCard";
import { LevelMeter } from "./LevelMeter";
import { ProblemNotice } from "./ProblemNotice";
import { RhythmResultCard } from "./RhythmResultCard";

/** Shared by the prompt and the meter, so that the chart keeps its size when capture starts. */
const PROMPT_HEIGHT = 80;

interface PracticeStatusProps {
  sentence: Sentence;
  state: AttemptState;
  alignedAttempt?: AlignedAttempt;
  hasPlaybackFailed: boolean;
}

/** The area under the chart: the prompt, the level meter, a problem or the result. */
export function PracticeStatus({
  sentence,
  state,
  alignedAttempt,
  hasPlaybackFailed,
}: PracticeStatusProps): ReactElement {
  const { t } = useTranslation();
  const playbackNotice = hasPlaybackFailed ? <ProblemNotice problem="playbackFailed" /> : null;
  switch (state.status) {
    case "ready":
      return playbackNotice ?? <Prompt text={t("practice.prompt")} />;
    case "starting":
      return <Prompt text={t("practice.starting")} />;
    case "capturing":
      return (
        <Prompt
          text={t("practice.listening")}
          meter={<LevelMeter liveCapture={state.liveCapture} />}
        />
      );
    case "failed":
      return playbackNotice ?? <ProblemNotice problem={state.problem} />;
    case "scored":
      return (
        <>
          {playbackNotice}
          {alignedAttempt && (
            <Result sentence={sentence} attempt={state.attempt} alignedAttempt={alignedAttempt} />
          )}
        </>
      );
  }
}

function Prompt({ text, meter }: { text: string; meter?: ReactElement }): ReactElement {
  return (
    <View style={styles.prompt}>
      {meter}
      <AppText variant="button" weight={700} color={colors.inverseText} align="center">
        {text}
      </AppText>
    </View>
  );
}

interface ResultProps {
  sentence: Sentence;
  attempt: ScoredAttempt;
  alignedAttempt: AlignedAttempt;
}

function Result({
  sentence,
  attempt: { analysis, score },
  alignedAttempt,
}: ResultProps): ReactElement {
  if (isRhythmAttempt(alignedAttempt)) {
    return (
      <RhythmResultCard
        sentence={sentence}
        analysis={analysis}
        result={score.result}
        attempt={alignedAttempt}
      />
    );
  }
  if (score.result.detectedEnding === "none") return <ProblemNotice problem="endingNotHeard" />;
  return (
    <IntonationResultCard
      sentence={sentence}
      analysis={analysis}
      result={score.result}
      ending={score.result.detectedEnding}
    />
  );
}

const styles = StyleSheet.create({
  prompt: {
    minHeight: PROMPT_HEIGHT,
    paddingHorizontal: spacing.xl,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
});
