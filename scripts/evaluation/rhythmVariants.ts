/** Edits a model clip into the readings that a learner might give. */
import { execFileSync } from "node:child_process";

import { SAMPLE_RATE_HZ } from "@/analysis/constants";
import type { Sentence } from "@/domain/content";
import { computeSpeakingTimeMs } from "@/domain/rhythmScoring";

import { concatenateSamples, createSilence, sliceSamples } from "../audio/sampleEditing";

const INSERTED_PAUSE_MS = 300;
const MIN_PAUSE_SHIFT_MS = 600;

/** A shorter word, cut out of running speech, is a click; a speaker who pauses lengthens it. */
const MIN_PAUSED_WORD_MS = 150;

const RAW_FORMAT = ["-f", "f32le", "-ac", "1", "-ar", String(SAMPLE_RATE_HZ)];

/** Runs ffmpeg with raw float samples on its standard input and output. */
function runFfmpeg(inputArguments: string[], samples?: Float32Array): Float32Array {
  const output = execFileSync("ffmpeg", ["-v", "error", ...inputArguments, ...RAW_FORMAT, "-"], {
    input: samples,
  });
  return new Float32Array(Uint8Array.from(output).buffer);
}

/** Multiplies the speaking rate by `factor` and keeps the pitch. */
export function changeTempo(samples: Float32Array, factor: number): Float32Array {
  return runFfmpeg([...RAW_FORMAT, "-i", "-", "-filter:a", `atempo=${factor}`], samples);
}

/** Pink noise, whose spectrum is close to a room's. */
export function createRoomNoise(): Float32Array {
  return runFfmpeg(["-f", "lavfi", "-i", "anoisesrc=color=pink:seed=1:duration=8"]);
}

/** Returns the speaking time, pauses excluded, up to the end of a word. */
function getSpeakingTimeMs({ words, pauses }: Sentence, wordIndex: number): number {
  return computeSpeakingTimeMs(words[wordIndex].endMs, pauses);
}

/** Returns the indexes of the words that end without a pause, furthest from the model's pauses first. */
export function listUnpausedWordIndexes(sentence: Sentence): number[] {
  const getDistanceMs = (wordIndex: number): number =>
    Math.min(
      ...sentence.expectedPausesMs.map((positionMs) =>
        Math.abs(positionMs - getSpeakingTimeMs(sentence, wordIndex)),
      ),
    );
  return [...sentence.words.slice(0, -1).keys()]
    .filter((wordIndex) => !sentence.pauses.some((pause) => pause.afterWordIndex === wordIndex))
    .filter(
      (wordIndex) =>
        sentence.words[wordIndex].endMs - sentence.words[wordIndex].startMs >= MIN_PAUSED_WORD_MS,
    )
    .sort((first, second) => getDistanceMs(second) - getDistanceMs(first));
}

/** Returns the nearest word end that is more than 600 ms from the pause at `pauseIndex`, if any. */
export function findShiftedWordIndex(sentence: Sentence, pauseIndex: number): number | undefined {
  const getShiftMs = (wordIndex: number): number =>
    Math.abs(getSpeakingTimeMs(sentence, wordIndex) - sentence.expectedPausesMs[pauseIndex]);
  return listUnpausedWordIndexes(sentence)
    .filter((wordIndex) => getShiftMs(wordIndex) > MIN_PAUSE_SHIFT_MS)
    .sort((first, second) => getShiftMs(first) - getShiftMs(second))[0];
}

/** Rebuilds a normal clip with a pause after exactly the words at `pausedWordIndexes`. */
export function replacePauses(
  samples: Float32Array,
  sentence: Sentence,
  pausedWordIndexes: number[],
): Float32Array {
  const { words, pauses, audioOffsetMs } = sentence;
  const parts: Float32Array[] = [];
  let startMs = 0;
  words.slice(0, -1).forEach((word, wordIndex) => {
    const modelPause = pauses.find((pause) => pause.afterWordIndex === wordIndex);
    parts.push(sliceSamples(samples, startMs, audioOffsetMs + (modelPause?.startMs ?? word.endMs)));
    if (pausedWordIndexes.includes(wordIndex)) parts.push(createSilence(INSERTED_PAUSE_MS));
    startMs = audioOffsetMs + (modelPause?.endMs ?? word.endMs);
  });
  return concatenateSamples(...parts, sliceSamples(samples, startMs));
}
