import { SAMPLE_RATE_HZ } from "@/analysis/constants";
import { countSamples } from "@/analysis/countSamples";

export interface Phrase {
  durationMs: number;
  /** At least two pitch targets, evenly spaced over the phrase, in semitones from `basePitchHz`. */
  semitones: number[];
}

export interface VoiceOptions {
  basePitchHz?: number;
  leadingSilenceMs?: number;
  /** The silence between two phrases. */
  pauseMs?: number;
  /** The default outlasts the analyzer's silence timeout, so capture stops by itself. */
  trailingSilenceMs?: number;
}

const SYLLABLE_DURATION_MS = 220;
const EDGE_FADE_MS = 20;
const PEAK_AMPLITUDE = 0.15;
const ROOM_NOISE_AMPLITUDE = 0.0005;

/** Harmonic amplitudes, fundamental first, of the vowels through which the syllables cycle. */
const VOWEL_SPECTRA = [
  [1, 0.6, 0.8, 0.6, 0.3, 0.15],
  [1, 0.7, 0.2, 0.1, 0.1, 0.2],
  [1, 0.9, 0.6, 0.3, 0.1, 0.05],
];

/** Cosine interpolation of `values` at `position`, which runs from 0 up to but excluding 1. */
function interpolate(values: number[], position: number): number {
  const scaledPosition = position * (values.length - 1);
  const index = Math.floor(scaledPosition);
  const weight = (1 - Math.cos(Math.PI * (scaledPosition - index))) / 2;
  return values[index] + weight * (values[index + 1] - values[index]);
}

/** Adds the voiced signal of `phrase` to `output`, which has the phrase's length. */
function addPhrase(output: Float32Array, phrase: Phrase, basePitchHz: number): void {
  const syllableCount = Math.max(1, Math.round(phrase.durationMs / SYLLABLE_DURATION_MS));
  const harmonicTracks = VOWEL_SPECTRA[0].map((_, harmonicIndex) =>
    Array.from(
      { length: syllableCount + 1 },
      (_, syllableIndex) => VOWEL_SPECTRA[syllableIndex % VOWEL_SPECTRA.length][harmonicIndex],
    ),
  );
  const fadeSampleCount = countSamples(EDGE_FADE_MS);

  let phase = 0;
  for (let index = 0; index < output.length; index += 1) {
    const position = index / output.length;
    const pitchHz = basePitchHz * 2 ** (interpolate(phrase.semitones, position) / 12);
    phase += (2 * Math.PI * pitchHz) / SAMPLE_RATE_HZ;

    const syllableGain = 0.4 + 0.6 * Math.abs(Math.sin(Math.PI * position * syllableCount));
    const edgeGain = Math.min(1, Math.min(index, output.length - index) / fadeSampleCount);
    const waveform = harmonicTracks.reduce(
      (sum, track, harmonicIndex) =>
        sum + interpolate(track, position) * Math.sin((harmonicIndex + 1) * phase),
      0,
    );
    output[index] += PEAK_AMPLITUDE * syllableGain * edgeGain * waveform;
  }
}

/** A quiet room: repeatable low noise, unlike the exact zeros of a failed microphone. */
export function synthesizeSilence(durationMs: number): Float32Array {
  let state = 1;
  return new Float32Array(countSamples(durationMs)).map(() => {
    // The Park-Miller generator.
    state = (state * 16_807) % 2_147_483_647;
    return ROOM_NOISE_AMPLITUDE * (state / 2 ** 30 - 1);
  });
}

/** Synthesizes wordless syllables that follow the pitch of `phrases`, at `SAMPLE_RATE_HZ`. */
export function synthesizeVoice(
  phrases: Phrase[],
  {
    basePitchHz = 210,
    leadingSilenceMs = 400,
    pauseMs = 350,
    trailingSilenceMs = 1600,
  }: VoiceOptions = {},
): Float32Array {
  const speechMs = phrases.reduce((sum, { durationMs }) => sum + durationMs + pauseMs, -pauseMs);
  const samples = synthesizeSilence(leadingSilenceMs + speechMs + trailingSilenceMs);

  let startMs = leadingSilenceMs;
  for (const phrase of phrases) {
    const endMs = startMs + phrase.durationMs;
    addPhrase(samples.subarray(countSamples(startMs), countSamples(endMs)), phrase, basePitchHz);
    startMs = endMs + pauseMs;
  }
  return samples;
}
