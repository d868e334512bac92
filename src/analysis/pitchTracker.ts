import { findRuns, isClearlyVoiced, type Frame } from "./frame";
import { findPitchPath } from "./pitchPath";
import { computeThresholdDb, type ReferenceLevels } from "./referenceLevels";
import { selectSpeechRuns } from "./speechRuns";
import { computeMedian } from "./statistics";

/** Further below the peak, a room's reverberation outweighs the voice. */
export const VOICING_RANGE_DB = 23;
const VOICING_NOISE_MARGIN_DB = 4;

/**
 * Returns the pitch of the speech in each of `frames`, or null where it is unvoiced.
 * `earlierPitchesHz` are the same speaker's, from before `frames`.
 */
export function trackPitch(
  frames: readonly Frame[],
  levels: ReferenceLevels,
  earlierPitchesHz: readonly number[] = [],
): (number | null)[] {
  const f0Hz = new Array<number | null>(frames.length).fill(null);
  const thresholdDb = computeThresholdDb(
    levels,
    "voiceBandDb",
    VOICING_RANGE_DB,
    VOICING_NOISE_MARGIN_DB,
  );
  const pathFrames = frames.map(({ candidates, voiceBandDb }) => ({
    candidates: voiceBandDb > thresholdDb ? candidates : [],
    belowPeakDb: Math.max(0, levels.peakDb - voiceBandDb),
  }));
  const clearPitchesHz = pathFrames.flatMap(
    ({ candidates }) => candidates.find(isClearlyVoiced)?.f0Hz ?? [],
  );
  if (clearPitchesHz.length === 0) return f0Hz;

  const path = findPitchPath(pathFrames, computeMedian([...earlierPitchesHz, ...clearPitchesHz]));
  const runs = findRuns(path.map(Boolean)).map((run) => ({
    ...run,
    clearFrameCount: path
      .slice(run.startIndex, run.endIndex)
      .filter((candidate) => candidate && isClearlyVoiced(candidate)).length,
  }));
  for (const { startIndex, endIndex } of selectSpeechRuns(frames, runs, levels.peakDb)) {
    for (let index = startIndex; index < endIndex; index++) f0Hz[index] = path[index]?.f0Hz ?? null;
  }
  return f0Hz;
}
