import { analyzeSamples } from "@/analysis/captureAnalyzer";
import type { Accent, Sentence } from "@/domain/content";
import { scoreAttempt, type AttemptScore } from "@/domain/scoring";

import type { Measure } from "./measure";
import {
  changeTempo,
  findShiftedWordIndex,
  listUnpausedWordIndexes,
  replacePauses,
} from "./rhythmVariants";
import { readAudioFile } from "../audio/readAudioFile";
import { addNoise } from "../audio/sampleEditing";

const NOISE_SNR_DB = 20;

/** The scores of one sentence's clips in one accent, and of the readings made from them. */
export interface ScoredReadings {
  id: string;
  normal: AttemptScore;
  slow: AttemptScore;
  slightlySlower: AttemptScore;
  slightlyFaster: AttemptScore;
  noisy: AttemptScore;
  unpaused: AttemptScore;
  rushed: AttemptScore;
  oneExtraPause: AttemptScore;
  twoExtraPauses: AttemptScore;
  /** For each pause that can be moved far enough: whether it then counts as missed. */
  movedPausesMissed: boolean[];
}

export async function scoreReadings(
  sentence: Sentence,
  accent: Accent,
  noise: Float32Array,
): Promise<ScoredReadings> {
  const isAmerican = accent === "us";
  const normalSamples = await readAudioFile(
    isAmerican ? sentence.modelAudioUS : sentence.modelAudioUK,
  );
  const slowSamples = await readAudioFile(isAmerican ? sentence.slowAudioUS : sentence.slowAudioUK);
  const scoreSamples = (samples: Float32Array): AttemptScore =>
    scoreAttempt(analyzeSamples(samples), sentence);
  const scorePauses = (wordIndexes: number[]): AttemptScore =>
    scoreSamples(replacePauses(normalSamples, sentence, wordIndexes));
  const pausedIndexes = sentence.pauses.map((pause) => pause.afterWordIndex);
  const unpausedIndexes = listUnpausedWordIndexes(sentence);

  return {
    id: `${sentence.id} ${accent}`,
    normal: scoreSamples(normalSamples),
    slow: scoreSamples(slowSamples),
    slightlySlower: scoreSamples(changeTempo(normalSamples, 0.87)),
    slightlyFaster: scoreSamples(changeTempo(normalSamples, 1.15)),
    noisy: scoreSamples(addNoise(normalSamples, noise, NOISE_SNR_DB)),
    unpaused: scorePauses([]),
    rushed: scoreSamples(changeTempo(replacePauses(normalSamples, sentence, []), 1.3)),
    oneExtraPause: scorePauses([...pausedIndexes, ...unpausedIndexes.slice(0, 1)]),
    twoExtraPauses: scorePauses([...pausedIndexes, ...unpausedIndexes.slice(0, 2)]),
    movedPausesMissed: pausedIndexes.flatMap((_, pauseIndex) => {
      const shiftedIndex = findShiftedWordIndex(sentence, pauseIndex);
      if (shiftedIndex === undefined) return [];
      return (
        scorePauses(pausedIndexes.with(pauseIndex, shiftedIndex)).rhythm?.matchedPauses[
          pauseIndex
        ] === null
      );
    }),
  };
}

function hasSpeedAndPauseStars({ result }: AttemptScore): boolean {
  return result.speedStar === true && result.pauseStar === true;
}

const ALL_CASES_TARGET = { minPercent: 100 };

export const RHYTHM_MEASURES: Measure<ScoredReadings>[] = [
  {
    name: "Normal clip: 3 stars",
    target: ALL_CASES_TARGET,
    tallySubject: ({ normal }) => normal.result.stars === 3,
  },
  {
    name: "0.87 × tempo: speed and pause stars",
    target: { minPercent: 98 },
    tallySubject: ({ slightlySlower }) => hasSpeedAndPauseStars(slightlySlower),
  },
  {
    name: "1.15 × tempo: speed and pause stars",
    target: { minPercent: 98 },
    tallySubject: ({ slightlyFaster }) => hasSpeedAndPauseStars(slightlyFaster),
  },
  {
    name: "Noise at 20 dB SNR: speed and pause stars",
    target: { minPercent: 98 },
    tallySubject: ({ noisy }) => hasSpeedAndPauseStars(noisy),
  },
  {
    name: "Slow clip: slow, no speed star",
    target: ALL_CASES_TARGET,
    tallySubject: ({ slow }) => slow.rhythm?.speedCategory === "slow" && !slow.result.speedStar,
  },
  {
    name: "No pauses, 1.3 × tempo: fast, all missed",
    target: ALL_CASES_TARGET,
    tallySubject: ({ rushed: { rhythm } }) =>
      rhythm?.speedCategory === "fast" && rhythm.matchedPauses.every((pause) => pause === null),
  },
  {
    name: "No pauses: pause star",
    target: { maxPercent: 5 },
    tallySubject: ({ unpaused }) => unpaused.result.pauseStar,
  },
  {
    name: "Pause moved over 600 ms: missed",
    target: { minPercent: 95 },
    tallySubject: ({ movedPausesMissed }) => ({
      count: movedPausesMissed.filter(Boolean).length,
      total: movedPausesMissed.length,
    }),
  },
  {
    name: "One extra pause: pause star",
    target: ALL_CASES_TARGET,
    tallySubject: ({ oneExtraPause }) => oneExtraPause.result.pauseStar,
  },
  {
    name: "Two extra pauses: no pause star",
    target: ALL_CASES_TARGET,
    tallySubject: ({ twoExtraPauses }) => !twoExtraPauses.result.pauseStar,
  },
];
