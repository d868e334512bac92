import { FRAME_HOP_MS, NO_SPEECH_TIMEOUT_MS, SILENCE_TIMEOUT_MS } from "./constants";
import { getFrameCenterMs, type Frame, type FrameRange } from "./frame";
import type { ReferenceLevels } from "./referenceLevels";
import { findSpeechBoundary, isAudible } from "./speechExtent";
import type { StopReason } from "./types";
import { findUntrackedSyllable } from "./untrackedSyllable";

/** Speech onsets and offsets lie below the level thresholds, which lengthens a silence this much. */
const SPEECH_EDGE_MARGIN_MS = 160;

/** The longest deferral of a timeout during a sound, such as a breath, that may precede speech. */
const MAX_DEFERRAL_MS = 800;
const RECENT_FRAME_COUNT = 6;
const MIN_AUDIBLE_FRAME_COUNT = 2;

function hasRecentSound(frames: readonly Frame[], levels: ReferenceLevels): boolean {
  const audibleFrames = frames
    .slice(-RECENT_FRAME_COUNT)
    .filter((frame) => isAudible(frame, levels));
  return audibleFrames.length >= MIN_AUDIBLE_FRAME_COUNT;
}

function hasExpired(
  deadlineMs: number,
  frames: readonly Frame[],
  levels: ReferenceLevels,
): boolean {
  const overdueMs = getFrameCenterMs(frames.length) - deadlineMs;
  return overdueMs >= MAX_DEFERRAL_MS || (overdueMs >= 0 && !hasRecentSound(frames, levels));
}

/** Decides whether silence has ended the capture. `voicedRange` is null before any speech. */
export function findTimeout(
  frames: readonly Frame[],
  levels: ReferenceLevels,
  voicedRange: FrameRange | null,
): StopReason | null {
  if (!voicedRange)
    return hasExpired(NO_SPEECH_TIMEOUT_MS, frames, levels) ? "noSpeechTimeout" : null;

  const timeoutFrameCount = SILENCE_TIMEOUT_MS / FRAME_HOP_MS;
  if (frames.length - voicedRange.endIndex < timeoutFrameCount) return null;
  const speechEndMs = getFrameCenterMs(
    findSpeechBoundary(frames, levels, voicedRange.endIndex - 1, 1),
  );
  if (!hasExpired(speechEndMs + SPEECH_EDGE_MARGIN_MS + SILENCE_TIMEOUT_MS, frames, levels))
    return null;
  return findUntrackedSyllable(frames.slice(-timeoutFrameCount), levels) ? null : "silenceTimeout";
}
