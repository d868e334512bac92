import { analyzeSamples } from "../captureAnalyzer";
import type { DetectedEnding } from "../types";
import {
  applyGain,
  createCreak,
  createFricative,
  createHum,
  createNoise,
  createRecording,
  createRumble,
  createSentence,
  createSilence,
  createTap,
  createVowel,
  mixSamples,
  VOICES,
} from "./testSignals";

function detectEnding(...parts: (Float32Array | number)[]): DetectedEnding {
  return analyzeSamples(createRecording(300, ...parts, 500)).detectedEnding;
}

const FAST_GLIDES = [
  [8, 100],
  [12, 100],
  [8, 150],
  [12, 150],
];

describe.each(VOICES)("a $voice's voice", ({ baseHz }) => {
  const risingWord = createVowel(baseHz, -2, [500, 3]);
  const fallingWord = createVowel(baseHz, 3, [500, -2]);

  it.each(FAST_GLIDES)(
    "falls %d semitones in %d ms after a rising word",
    (semitones, durationMs) => {
      expect(
        detectEnding(risingWord, 90, createVowel(baseHz, 6, [durationMs, 6 - semitones])),
      ).toBe("falling");
    },
  );

  it.each(FAST_GLIDES)(
    "rises %d semitones in %d ms after a falling word",
    (semitones, durationMs) => {
      expect(
        detectEnding(fallingWord, 90, createVowel(baseHz, -2, [durationMs, semitones - 2])),
      ).toBe("rising");
    },
  );

  it("falls into creak", () => {
    expect(detectEnding(risingWord, 80, createVowel(baseHz, 3, [200, -3]), createCreak(160))).toBe(
      "falling",
    );
  });

  it("rises out of creak", () => {
    expect(detectEnding(fallingWord, createCreak(140), createVowel(baseHz, -1, [160, 6]))).toBe(
      "rising",
    );
  });

  it("has no ending when the last syllable is all creak", () => {
    expect(detectEnding(risingWord, 90, createCreak(220))).toBe("none");
  });

  it("has no ending when a rise breaks into creak", () => {
    expect(detectEnding(risingWord, createCreak(220))).toBe("none");
  });

  it("rises before a loud final fricative", () => {
    expect(detectEnding(risingWord, createFricative(220, -3))).toBe("rising");
  });

  it("falls to a low tail that turns up slightly", () => {
    expect(detectEnding(risingWord, 80, createVowel(baseHz, 4, [220, -3], [120, -1]))).toBe(
      "falling",
    );
  });

  it("rises and droops in the last frames", () => {
    expect(detectEnding(fallingWord, 80, createVowel(baseHz, -1, [240, 6], [80, 3.5]))).toBe(
      "rising",
    );
  });

  it.each([50, 60])("falls quietly over %d Hz mains hum", (mainsHz) => {
    const quietFall = applyGain(createVowel(baseHz, 3, [300, -3]), -12);
    const speech = createRecording(400, risingWord, 80, quietFall, 700);

    expect(analyzeSamples(mixSamples(speech, createHum(2000, mainsHz))).detectedEnding).toBe(
      "falling",
    );
  });

  it.each([100, 450])("falls %d ms before a tap", (delayMs) => {
    expect(detectEnding(createSentence(baseHz, -6), delayMs, createTap(380))).toBe("falling");
  });

  it("rises before a distant voice falls", () => {
    expect(
      detectEnding(createSentence(baseHz, 7), 400, applyGain(createSentence(160, -6), -26)),
    ).toBe("rising");
  });

  it("rises far from the microphone, 10 dB above the noise", () => {
    const speech = applyGain(createRecording(300, createSentence(baseHz, 7), 500), -35);

    expect(analyzeSamples(mixSamples(speech, createNoise(1800, -45))).detectedEnding).toBe(
      "rising",
    );
  });

  it("rises in a recording that has no silence at all", () => {
    expect(analyzeSamples(risingWord).detectedEnding).toBe("rising");
  });

  it("is voiced from the first frame when speech starts there", () => {
    expect(
      analyzeSamples(createRecording(createSentence(baseHz, -6), 500)).voicedSpan?.startMs,
    ).toBe(20);
  });

  it("is level and not lively in a monotone", () => {
    const monotone = createVowel(baseHz, 0, [400, 0.3], [600, -0.2], [400, 0.1]);

    expect(analyzeSamples(createRecording(300, monotone, 500))).toMatchObject({
      detectedEnding: "level",
      lively: false,
    });
  });
});

it.each([700, 850, 950])("tracks a child's rise to %d Hz without an octave error", (topHz) => {
  const vowel = createVowel(400, 0, [500, 0], [250, 12 * Math.log2(topHz / 400)]);

  const { detectedEnding, f0Hz } = analyzeSamples(createRecording(300, vowel, 500));

  expect(detectedEnding).toBe("rising");
  expect(f0Hz.findLast((pitchHz) => pitchHz !== null)).toBeGreaterThan(0.9 * topHz);
});

it("tracks a man's fall below 75 Hz", () => {
  expect(detectEnding(createVowel(90, -1, [500, 2]), 80, createVowel(90, -1, [300, -6]))).toBe(
    "falling",
  );
});

it.each([
  ["digital silence", createSilence(2000)],
  ["a quiet room", createRecording(2000)],
  ["loud hiss", createNoise(2000, 0)],
  ["rumble", createRecording(300, createRumble(2000), 300)],
  ["50 Hz hum", createHum(2000, 50)],
  ["60 Hz hum", createHum(2000, 60)],
  [
    "hum after a Bluetooth microphone's leading zeros",
    Float32Array.of(...createSilence(300), ...createHum(1500, 60)),
  ],
  ["taps", createRecording(300, createTap(220), 200, createTap(330), 300)],
  ["a DC offset", createSilence(2000).fill(0.2)],
])("detects no speech in %s", (_, samples) => {
  expect(analyzeSamples(samples)).toMatchObject({
    speechSpan: null,
    detectedEnding: "none",
    lively: false,
  });
});
