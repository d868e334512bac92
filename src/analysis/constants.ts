export const SAMPLE_RATE_HZ = 16_000;
export const FRAME_DURATION_MS = 40;
export const FRAME_HOP_MS = 20;

/** Length of the final stretch of voicing to which the ending's line is fitted. */
export const ENDING_WINDOW_MS = 400;

/** Standard deviation from which a voice is lively. */
export const LIVELY_THRESHOLD_SEMITONES = 2;

/** Standard deviation below which a voice is monotone. */
export const MONOTONE_THRESHOLD_SEMITONES = 1;

export const FRAME_SAMPLE_COUNT = (FRAME_DURATION_MS * SAMPLE_RATE_HZ) / 1000;
export const HOP_SAMPLE_COUNT = (FRAME_HOP_MS * SAMPLE_RATE_HZ) / 1000;

/** YIN's absolute threshold: a frame with a lower aperiodicity is voiced. */
export const VOICING_THRESHOLD = 0.15;
export const MIN_PITCH_HZ = 75;
export const MAX_PITCH_HZ = 600;

export const MIN_PAUSE_MS = 150;

export const SILENCE_TIMEOUT_MS = 1200;
export const NO_SPEECH_TIMEOUT_MS = 5000;
export const MAX_CAPTURE_DURATION_MS = 10_000;
