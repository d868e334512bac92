export type EndingDirection = "rising" | "falling" | "level";

/** "none" means that the ending could not be measured. */
export type DetectedEnding = EndingDirection | "none";

export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** Evenly spaced pitch values. Entry `index` lies at `index * hopMs`; null is unvoiced. */
export interface PitchContour {
  hopMs: number;
  /** Semitones relative to the speaker's median pitch. */
  semitones: (number | null)[];
}

export type StopReason = "silenceTimeout" | "noSpeechTimeout" | "durationLimit";

/** The state of a running capture after one chunk. */
export interface CaptureProgress {
  /** Loudness for the level meter, from 0 to 1. */
  inputLevel: number;
  /** Non-null once capture should stop. */
  stopReason: StopReason | null;
}

/** All times are measured from the first sample of the capture. */
export interface UtteranceAnalysis {
  /** False when every sample is zero, which indicates a failed microphone. */
  hasSignal: boolean;
  /** One entry per analysis frame of the whole capture; null is unvoiced. */
  f0Hz: (number | null)[];
  /** The speech including unvoiced consonants, or null without speech. */
  speechSpan: TimeRange | null;
  /** From the first to the last voiced frame, or null without speech. */
  voicedSpan: TimeRange | null;
  /** The pitch within `voicedSpan`; the first and last entries are voiced. */
  contour: PitchContour;
  /** Silent gaps of at least 150 ms within `voicedSpan`, in time order. */
  pauses: TimeRange[];
  detectedEnding: DetectedEnding;
  /** Signed pitch change along the line fitted to the ending; 0 when the ending is "none". */
  endingChangeSemitones: number;
  /** Standard deviation of the voiced frames. */
  livelinessSemitones: number;
  lively: boolean;
}
