import { FRAME_HOP_MS } from "./constants";
import type { Frame, FrameRange } from "./frame";
import { createPitchContour, isVoiced } from "./pitchContour";
import { trackPitch } from "./pitchTracker";
import type { ReferenceLevels } from "./referenceLevels";
import { DISTANT_PHRASE_DB, MAX_PHRASE_GAP_FRAME_COUNT } from "./speechRuns";
import {
  CONTINUATION_RANGE_DB,
  MAX_CONTINUATION_GAP_FRAME_COUNT,
  trackQuietPitch,
} from "./trailingPhrase";
import type { PitchContour } from "./types";

/** Only the latest frames are tracked, so that an update's cost does not grow with the capture. */
const WINDOW_FRAME_COUNT = 20;
const UPDATE_INTERVAL_FRAME_COUNT = 3;

/** A frame's pitch is revised until this many later frames have arrived. */
const PROVISIONAL_FRAME_COUNT = 6;

/** The pitch of these earlier frames gives the tracker the speaker's median. */
const HISTORY_FRAME_COUNT = 50;

export const MAX_LIVE_ENTRY_COUNT = 128;

interface Phrase extends FrameRange {
  peakDb: number;
}

function canExtendPhrase(phrase: Phrase, frameIndex: number): boolean {
  return frameIndex - phrase.endIndex <= MAX_PHRASE_GAP_FRAME_COUNT;
}

function canContinueSentence(previousPhrase: Phrase | undefined, frameIndex: number): boolean {
  return (
    previousPhrase !== undefined &&
    frameIndex - previousPhrase.endIndex <= MAX_CONTINUATION_GAP_FRAME_COUNT
  );
}

function reachesSpeechLevel(
  phrase: Phrase,
  previousPhrase: Phrase | undefined,
  levels: ReferenceLevels,
): boolean {
  const rangeDb = canContinueSentence(previousPhrase, phrase.startIndex)
    ? CONTINUATION_RANGE_DB
    : DISTANT_PHRASE_DB;
  return phrase.peakDb > levels.peakDb - rangeDb;
}

/** Tracks the pitch and the extent of the speech while a capture is running. */
export class LiveTracker {
  private readonly f0Hz: (number | null)[] = [];
  private finalFrameCount = 0;
  private phrases: Phrase[] = [];

  /** Call once for each new frame. */
  updateTrack(frames: readonly Frame[], levels: ReferenceLevels): void {
    if (frames.length % UPDATE_INTERVAL_FRAME_COUNT !== 0) return;
    const windowStartIndex = Math.max(0, frames.length - WINDOW_FRAME_COUNT);
    const windowF0Hz = this.trackWindow(frames.slice(windowStartIndex), levels);
    this.f0Hz.length = this.finalFrameCount;
    this.f0Hz.push(...windowF0Hz.slice(this.finalFrameCount - windowStartIndex));

    for (; this.finalFrameCount < frames.length - PROVISIONAL_FRAME_COUNT; this.finalFrameCount++) {
      const frameIndex = this.finalFrameCount;
      if (this.f0Hz[frameIndex] !== null)
        this.addVoicedFrame(frameIndex, frames[frameIndex].voiceBandDb);
    }
    // A background phrase is removed once the learner's louder voice raises the peak.
    this.phrases = this.phrases.filter(
      (phrase, index, phrases) =>
        reachesSpeechLevel(phrase, phrases[index - 1], levels) ||
        canExtendPhrase(phrase, this.finalFrameCount),
    );
  }

  /** Returns the frames from the first to the last confirmed voicing, or null before any speech. */
  getVoicedRange(): FrameRange | null {
    const { phrases } = this;
    if (phrases.length === 0) return null;
    return { startIndex: phrases[0].startIndex, endIndex: phrases[phrases.length - 1].endIndex };
  }

  /** Returns the speech so far. The hop doubles whenever `MAX_LIVE_ENTRY_COUNT` would be exceeded. */
  getContour(): PitchContour {
    const startIndex = this.getVoicedRange()?.startIndex ?? this.finalFrameCount;
    const frameCount = this.f0Hz.length - startIndex;
    let stride = 1;
    while (frameCount > stride * MAX_LIVE_ENTRY_COUNT) stride *= 2;
    const sampledF0Hz: (number | null)[] = [];
    for (let index = startIndex; index < this.f0Hz.length; index += stride)
      sampledF0Hz.push(this.f0Hz[index]);
    return createPitchContour(sampledF0Hz, stride * FRAME_HOP_MS);
  }

  /** Tracks at the normal level and, if that finds no voice shortly after speech, at a lower one. */
  private trackWindow(windowFrames: readonly Frame[], levels: ReferenceLevels): (number | null)[] {
    const earlierPitchesHz = this.f0Hz.slice(-HISTORY_FRAME_COUNT).filter(isVoiced);
    const f0Hz = trackPitch(windowFrames, levels, earlierPitchesHz);
    const lastPhrase = this.phrases[this.phrases.length - 1];
    if (f0Hz.some(isVoiced) || !canContinueSentence(lastPhrase, this.finalFrameCount)) return f0Hz;
    const historyStartIndex = Math.max(0, lastPhrase.endIndex - HISTORY_FRAME_COUNT);
    const phrasePitchesHz = this.f0Hz
      .slice(historyStartIndex, lastPhrase.endIndex)
      .filter(isVoiced);
    return trackQuietPitch(windowFrames, levels, phrasePitchesHz, CONTINUATION_RANGE_DB);
  }

  private addVoicedFrame(frameIndex: number, levelDb: number): void {
    const phrase: Phrase | undefined = this.phrases[this.phrases.length - 1];
    if (phrase && canExtendPhrase(phrase, frameIndex)) {
      phrase.endIndex = frameIndex + 1;
      phrase.peakDb = Math.max(phrase.peakDb, levelDb);
    } else {
      this.phrases.push({ startIndex: frameIndex, endIndex: frameIndex + 1, peakDb: levelDb });
    }
  }
}
