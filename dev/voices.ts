import { synthesizeVoice } from "./voiceSynthesizer";

export const VOICE_NAMES = ["rising", "falling", "monotone", "phrased", "rushed"] as const;
export type VoiceName = (typeof VOICE_NAMES)[number];

interface VoiceDefinition {
  defaultPhrasesMs: number[];
  /** The pitch targets of the last phrase. */
  finalSemitones: number[];
  /** The pitch targets of every earlier phrase. */
  nonFinalSemitones: number[];
}

const FALLING_SEMITONES = [0, 3, 1, 0.5, 4.5, -2, -6];
const CONTINUING_SEMITONES = [0, 4, 1, -2.5, 1.5];
const MONOTONE_SEMITONES = [0, 0.3, -0.1, 0.2, -0.2, 0, -0.1];

const VOICES: Record<VoiceName, VoiceDefinition> = {
  rising: {
    defaultPhrasesMs: [1300],
    finalSemitones: [0, 1.2, 0, -1, -2.5, 2.5, 8],
    nonFinalSemitones: CONTINUING_SEMITONES,
  },
  falling: {
    defaultPhrasesMs: [1300],
    finalSemitones: FALLING_SEMITONES,
    nonFinalSemitones: CONTINUING_SEMITONES,
  },
  monotone: {
    defaultPhrasesMs: [1300],
    finalSemitones: MONOTONE_SEMITONES,
    nonFinalSemitones: MONOTONE_SEMITONES,
  },
  phrased: {
    defaultPhrasesMs: [1000, 1200],
    finalSemitones: [1, 4.5, 1, -2.5, -6],
    nonFinalSemitones: CONTINUING_SEMITONES,
  },
  rushed: {
    defaultPhrasesMs: [1100],
    finalSemitones: FALLING_SEMITONES,
    nonFinalSemitones: CONTINUING_SEMITONES,
  },
};

/** A whole capture of the named voice, with one phrase for each duration in `phrasesMs`. */
export function synthesizeNamedVoice(
  name: VoiceName,
  phrasesMs: number[] = VOICES[name].defaultPhrasesMs,
): Float32Array {
  const { finalSemitones, nonFinalSemitones } = VOICES[name];
  return synthesizeVoice(
    phrasesMs.map((durationMs, index) => ({
      durationMs,
      semitones: index === phrasesMs.length - 1 ? finalSemitones : nonFinalSemitones,
    })),
  );
}
