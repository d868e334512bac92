import { FRAME_HOP_MS, NO_SPEECH_TIMEOUT_MS, SILENCE_TIMEOUT_MS } from "./constants";
import { getFrameCenterMs, type Frame, type FrameRange } from "./frame";
import type { ReferenceLevels } from "./referenceLevels";
import { findSpeechBoundary, isAudible } from "./speechExtent";
import type { StopReason } from "./types";

/** A timeout waits this long for a sound that is under way to be confirmed as speech. */
const CONFIRMATION_MS = 300;
const RECENT_SOUND_FRAME_COUNT = 8;

/** Decides after each frame whether silence has ended the capture. */
export function findTimeout(
  frames: readonly Frame[],
  levels: ReferenceLevels,
  voicedRange: FrameRange | null,
): StopReason | null {
  const hasExpired = (deadlineMs: number): boolean => {
    const overdueMs = getFrameCenterMs(frames.length - 1) + FRAME_HOP_MS - deadlineMs;
    if (overdueMs < 0) return false;
    return (
      overdueMs >= CONFIRMATION_MS ||
      !frames.slice(-RECENT_SOUND_FRAME_COUNT).some((frame) => isAudible(frame, levels))
    );
  };
  if (!voicedRange) return hasExpired(NO_SPEECH_TIMEOUT_MS) ? "noSpeechTimeout" : null;

  const lastVoicedIndex = voicedRange.endIndex - 1;
  if (!hasExpired(getFrameCenterMs(lastVoicedIndex) + SILENCE_TIMEOUT_MS)) return null;
  const speechEndMs = getFrameCenterMs(findSpeechBoundary(frames, levels, lastVoicedIndex, 1));
  return hasExpired(speechEndMs + SILENCE_TIMEOUT_MS) ? "silenceTimeout" : null;
}
