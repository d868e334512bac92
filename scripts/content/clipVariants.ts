import type { Accent, ClipSpeed } from "@/domain/content";
import { ACCENTS, SLOW_TIME_SCALE } from "@/domain/content";

import type { SourceSentence } from "./sources";

export const AUDIO_DIRECTORY = "assets/audio";

export interface ClipVariant {
  accent: Accent;
  speed: ClipSpeed;
}

export const TIME_SCALES: Record<ClipSpeed, number> = { normal: 1, slow: SLOW_TIME_SCALE };

export const CLIP_VARIANTS: ClipVariant[] = ACCENTS.flatMap((accent) => [
  { accent, speed: "normal" },
  { accent, speed: "slow" },
]);

/** Clips are grouped by lesson because Metro exports many small directories faster than one. */
export function getClipPath({ id, lessonId }: SourceSentence, variant: ClipVariant): string {
  return `${AUDIO_DIRECTORY}/${lessonId}/${id}-${variant.accent}-${variant.speed}.mp3`;
}
