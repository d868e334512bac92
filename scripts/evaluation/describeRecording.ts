import { analyzeSamples, CaptureAnalyzer } from "@/analysis/captureAnalyzer";
import type { DetectedEnding, TimeRange, UtteranceAnalysis } from "@/analysis/types";
import type { Sentence } from "@/domain/content";
import type { SpeedCategory } from "@/domain/rhythmScoring";
import { scoreAttempt } from "@/domain/scoring";

import { getDurationMs } from "../audio/sampleEditing";

/** The four Rhythm fields are null for an Intonation sentence. */
interface ScoreDescription {
  stars: number;
  syllablesPerSec: number | null;
  speedCategory: SpeedCategory | null;
  speedStar: boolean | null;
  pauseStar: boolean | null;
}

export interface RecordingDescription extends Partial<ScoreDescription> {
  detectedEnding: DetectedEnding;
  livelinessSemitones: number;
  lively: boolean;
  speechStartMs: number | null;
  speechEndMs: number | null;
  pauses: TimeRange[];
  f0Hz: (number | null)[];
  /** Present only if the app would have stopped capturing before the speech ended. */
  warning?: string;
}

function describeScore(analysis: UtteranceAnalysis, sentence: Sentence): ScoreDescription {
  const { result, rhythm } = scoreAttempt(analysis, sentence);
  const { stars, syllablesPerSec, speedStar, pauseStar } = result;
  return {
    stars,
    syllablesPerSec,
    speedCategory: rhythm?.speedCategory ?? null,
    speedStar,
    pauseStar,
  };
}

function describeEarlyStop(samples: Float32Array, voicedEndMs: number): string | undefined {
  const analyzer = new CaptureAnalyzer();
  const { stopReason } = analyzer.pushSamples(samples);
  const stopMs = getDurationMs(analyzer.getSamples());
  if (stopMs >= voicedEndMs) return undefined;
  return `The result covers the whole file, but the app stops capturing at ${stopMs} ms (${stopReason})`;
}

/** Analyzes a whole recording, and scores it as a reading of `sentence` if one is given. */
export function describeRecording(
  samples: Float32Array,
  sentence?: Sentence,
): RecordingDescription {
  const analysis = analyzeSamples(samples);
  const { detectedEnding, livelinessSemitones, lively, speechSpan, voicedSpan, pauses } = analysis;
  return {
    detectedEnding,
    livelinessSemitones,
    lively,
    speechStartMs: speechSpan?.startMs ?? null,
    speechEndMs: speechSpan?.endMs ?? null,
    pauses,
    ...(sentence && describeScore(analysis, sentence)),
    warning: voicedSpan ? describeEarlyStop(samples, voicedSpan.endMs) : undefined,
    f0Hz: analysis.f0Hz.map((pitchHz) => pitchHz && Number(pitchHz.toFixed(1))),
  };
}
