import { useState, type ReactElement } from "react";

import { getLessonSentences } from "@/data/course";
import { passSentence, recordSentenceResult } from "@/domain/lessonFlow";
import type { LessonProgress, SentenceResult } from "@/domain/progress";
import { useIsScreenReaderEnabled } from "@/hooks/useIsScreenReaderEnabled";
import { useProgressActions } from "@/hooks/useProgress";
import type { RootScreenProps } from "@/navigation/routes";

import { SentencePractice } from "./SentencePractice";

/** Steps through a lesson's sentences and saves its progress. */
export function PracticeScreen({ route, navigation }: RootScreenProps<"Practice">): ReactElement {
  const [progress, setProgress] = useState(route.params.initialProgress);
  const [sentenceIndex, setSentenceIndex] = useState(progress.nextSentenceIndex);
  const { saveAttempt, saveUnfinishedLesson, completeLesson } = useProgressActions();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const sentences = getLessonSentences(progress.lesson);
  const sentence = sentences[sentenceIndex];

  function saveProgress(nextProgress: LessonProgress): void {
    setProgress(nextProgress);
    saveUnfinishedLesson(nextProgress);
  }

  function saveResult(result: SentenceResult): void {
    saveAttempt(progress.lesson, sentence, result);
    saveProgress(recordSentenceResult(progress, sentenceIndex, result));
  }

  function advanceLesson(): void {
    if (sentenceIndex < sentences.length - 1) {
      saveProgress(passSentence(progress, sentenceIndex));
      setSentenceIndex(sentenceIndex + 1);
    } else if (navigation.isFocused()) {
      navigation.replace("LessonSummary", { progress, ...completeLesson(progress) });
    }
  }

  return (
    <SentencePractice
      key={sentence.id}
      sentence={sentence}
      sentenceIndex={sentenceIndex}
      progress={progress}
      isScreenReaderEnabled={isScreenReaderEnabled}
      onResult={saveResult}
      onNext={advanceLesson}
    />
  );
}
