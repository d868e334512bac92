import { useState, type ReactElement } from "react";

import { getLessonSentences } from "@/data/course";
import { evaluateLessonCompletion } from "@/domain/lessonCompletion";
import { advanceResumeIndex, recordSentenceResult } from "@/domain/lessonFlow";
import { isLessonFinished, type LessonProgress, type SentenceResult } from "@/domain/progress";
import { useLessonResults, useProgressActions } from "@/hooks/useProgress";
import type { RootScreenProps } from "@/navigation/routes";

import { SentencePractice } from "./SentencePractice";

/** Steps through a lesson's sentences and saves its progress. */
export function PracticeScreen({ route, navigation }: RootScreenProps<"Practice">): ReactElement {
  const [progress, setProgress] = useState(route.params.initialProgress);
  const [sentenceIndex, setSentenceIndex] = useState(progress.nextSentenceIndex);
  const [earlierResult] = useState(useLessonResults()[progress.lesson.id]);
  const { saveAttempt, saveUnfinishedLesson, completeLesson } = useProgressActions();
  const sentences = getLessonSentences(progress.lesson);
  const sentence = sentences[sentenceIndex];

  /** The lesson's stars are stored with its last result, so closing before Next loses nothing. */
  function saveProgress(nextProgress: LessonProgress): void {
    setProgress(nextProgress);
    if (isLessonFinished(nextProgress)) completeLesson(nextProgress);
    else saveUnfinishedLesson(nextProgress);
  }

  function saveResult(result: SentenceResult): void {
    saveAttempt(progress.lesson, sentence, result);
    saveProgress(recordSentenceResult(progress, sentenceIndex, result));
  }

  function advanceLesson(): void {
    if (!navigation.isFocused()) return;
    const nextProgress = advanceResumeIndex(progress, sentenceIndex);
    saveProgress(nextProgress);
    if (isLessonFinished(nextProgress)) {
      const { isNewBest } = evaluateLessonCompletion(progress, earlierResult, new Date());
      navigation.replace("LessonSummary", { progress, isNewBest });
    } else {
      setSentenceIndex(nextProgress.nextSentenceIndex);
    }
  }

  return (
    <SentencePractice
      key={sentence.id}
      sentence={sentence}
      sentenceIndex={sentenceIndex}
      progress={progress}
      onResult={saveResult}
      onNext={advanceLesson}
    />
  );
}
