/** Deterministic signals for the analyzer's tests: a source-filter voice, and interfering sounds. */
import { applyGain, concatenateSamples, createSilence } from "../../../scripts/audio/sampleEditing";
import { SAMPLE_RATE_HZ } from "../constants";

export { applyGain, concatenateSamples, createSilence };

export const VOICES = [
  { voice: "man", baseHz: 110 },
  { voice: "woman", baseHz: 210 },
  { voice: "child", baseHz: 290 },
];

const FORMANTS = [
  { frequencyHz: 650, bandwidthHz: 130 },
  { frequencyHz: 1300, bandwidthHz: 150 },
  { frequencyHz: 2600, bandwidthHz: 200 },
];
const VOWEL_RMS = 0.1;
const FADE_SAMPLE_COUNT = 160;
const ROOM_TONE_DB = -50;

/** Returns a Park–Miller generator of values from -1 to 1. */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 16_807) % 2_147_483_647;
    return state / 2 ** 30 - 1;
  };
}

function applyResonance(
  samples: Float32Array,
  frequencyHz: number,
  bandwidthHz: number,
): Float32Array {
  const radius = Math.exp((-Math.PI * bandwidthHz) / SAMPLE_RATE_HZ);
  const feedback = 2 * radius * Math.cos((2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ);
  const squaredRadius = radius ** 2;
  let previous = 0;
  let beforePrevious = 0;
  return samples.map((sample) => {
    const output = sample + feedback * previous - squaredRadius * beforePrevious;
    beforePrevious = previous;
    previous = output;
    return output;
  });
}

/** Scales `samples` to the level of a vowel, and fades both ends. */
function normalizeSound(samples: Float32Array): Float32Array {
  const gain =
    VOWEL_RMS /
    Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
  return samples.map((sample, index) => {
    const edgeDistance = index < samples.length / 2 ? index : samples.length - index;
    return (
      sample * gain * (edgeDistance < FADE_SAMPLE_COUNT ? edgeDistance / FADE_SAMPLE_COUNT : 1)
    );
  });
}

function applyVocalTract(source: Float32Array): Float32Array {
  return normalizeSound(
    FORMANTS.reduce(
      (samples, { frequencyHz, bandwidthHz }) => applyResonance(samples, frequencyHz, bandwidthHz),
      source,
    ),
  );
}

/** A vowel whose pitch starts at `startSemitones` from `baseHz` and makes each glide in turn. */
export function createVowel(
  baseHz: number,
  startSemitones: number,
  ...glides: [durationMs: number, endSemitones: number][]
): Float32Array {
  let pitchHz = baseHz * 2 ** (startSemitones / 12);
  let phase = 0;
  const parts = glides.map(([durationMs, endSemitones]) => {
    const silence = createSilence(durationMs);
    const ratioPerSample = ((baseHz * 2 ** (endSemitones / 12)) / pitchHz) ** (1 / silence.length);
    return silence.map(() => {
      pitchHz *= ratioPerSample;
      phase = (phase + pitchHz / SAMPLE_RATE_HZ) % 1;
      return phase - 0.5;
    });
  });
  return applyVocalTract(concatenateSamples(...parts));
}

/** A vowel excited by irregular pulses, 6 to 26 ms apart. */
export function createCreak(durationMs: number): Float32Array {
  const random = createRandom(7919);
  const pulses = createSilence(durationMs);
  for (let index = 0; index < pulses.length; index += Math.round(256 + 160 * random()))
    pulses[index] = 1;
  return applyGain(applyVocalTract(pulses), -4);
}

export function createNoise(durationMs: number, levelDb: number, seed = 1): Float32Array {
  return applyGain(
    createSilence(durationMs).map(createRandom(seed)),
    levelDb + 20 * Math.log10(VOWEL_RMS * Math.sqrt(3)),
  );
}

function createBandNoise(
  durationMs: number,
  frequencyHz: number,
  bandwidthHz: number,
): Float32Array {
  return normalizeSound(applyResonance(createNoise(durationMs, 0, 31), frequencyHz, bandwidthHz));
}

export function createFricative(durationMs: number, levelDb = -15): Float32Array {
  return applyGain(createBandNoise(durationMs, 5500, 1000), levelDb);
}

export function createBreath(durationMs: number): Float32Array {
  return applyGain(createBandNoise(durationMs, 1500, 1500), -22);
}

export function createRumble(durationMs: number): Float32Array {
  return createBandNoise(durationMs, 0, 300);
}

/** A knock on the phone: one resonance that decays exponentially. */
export function createTap(frequencyHz: number): Float32Array {
  return createSilence(150).map((_, index) => {
    const seconds = index / SAMPLE_RATE_HZ;
    return 0.6 * Math.exp(-seconds / 0.025) * Math.sin(2 * Math.PI * frequencyHz * seconds);
  });
}

/** The even harmonics of `mainsHz`, as from a transformer, 25 dB below a vowel. */
export function createHum(durationMs: number, mainsHz: number): Float32Array {
  const hum = createSilence(durationMs).map((_, index) =>
    [2, 4, 6].reduce(
      (sum, harmonic) =>
        sum + Math.sin((2 * Math.PI * mainsHz * harmonic * index) / SAMPLE_RATE_HZ) / harmonic,
      0,
    ),
  );
  return applyGain(normalizeSound(hum), -25);
}

/** Adds `background`, which is at least as long as `samples`. */
export function mixSamples(samples: Float32Array, background: Float32Array): Float32Array {
  return samples.map((sample, index) => sample + background[index]);
}

/** Joins `parts` over a quiet room tone. A number is that many milliseconds without a sound. */
export function createRecording(...parts: (Float32Array | number)[]): Float32Array {
  const samples = concatenateSamples(
    ...parts.map((part) => (typeof part === "number" ? createSilence(part) : part)),
  );
  return mixSamples(samples, createNoise((samples.length * 1000) / SAMPLE_RATE_HZ, ROOM_TONE_DB));
}

/** 1,000 ms: two words on an arch, a closure, and a last word that moves by `endingSemitones`. */
export function createSentence(baseHz: number, endingSemitones: number): Float32Array {
  return concatenateSamples(
    createVowel(baseHz, -1, [250, 3], [270, -2]),
    createSilence(80),
    createVowel(baseHz, -endingSemitones / 3, [400, (2 * endingSemitones) / 3]),
  );
}
