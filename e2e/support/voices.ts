import type { Sentence } from "@/domain/content";

/** The length of each of the model's phrases, for a synthesized voice that matches its rhythm. */
export function getModelPhrasesMs({ pauses, modelDurationMs }: Sentence): number[] {
  const startsMs = [0, ...pauses.map(({ endMs }) => endMs)];
  const endsMs = [...pauses.map(({ startMs }) => startMs), modelDurationMs];
  return endsMs.map((endMs, index) => endMs - startsMs[index]);
}
