export const SAMPLE_RATE_HZ = 16_000;
export const FRAME_DURATION_MS = 40;
export const FRAME_HOP_MS = 20;

/** Length of the final stretch of voicing to which the ending's line is fitted. */
export const ENDING_WINDOW_MS = 400;

/** Standard deviation from which a voice is lively. */
export const LIVELY_THRESHOLD_SEMITONES = 2;

/** Standard deviation below which a voice is monotone. */
export const MONOTONE_THRESHOLD_SEMITONES = 1;
