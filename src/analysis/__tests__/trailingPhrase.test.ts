import { getDurationMs } from "../../../scripts/audio/sampleEditing";
import { analyzeSamples, CaptureAnalyzer } from "../captureAnalyzer";
import type { UtteranceAnalysis } from "../types";
import {
  applyGain,
  concatenateSamples,
  createRecording,
  createRumble,
  createSentence,
  createVowel,
  mixSamples,
  VOICES,
} from "./testSignals";

describe.each(VOICES)("after a rising phrase in a $voice's voice", ({ baseHz }) => {
  const risingPhrase = createSentence(baseHz, 7);
  const fallingPhrase = createSentence(baseHz, -6);
  const unaffectedResult = {
    detectedEnding: "rising",
    voicedSpan: { endMs: expect.closeTo(1300, -2) },
  };

  function analyzeWithTail(gapMs: number, tail: Float32Array, gainDb = 0): UtteranceAnalysis {
    return analyzeSamples(createRecording(300, risingPhrase, gapMs, applyGain(tail, gainDb), 500));
  }

  it.each([-15, -18])("includes a nearby phrase at %d dB", (gainDb) => {
    expect(analyzeWithTail(400, fallingPhrase, gainDb)).toMatchObject({
      detectedEnding: "falling",
      voicedSpan: { endMs: expect.closeTo(2700, -2) },
      pauses: [{ startMs: expect.closeTo(1300, -2), endMs: expect.closeTo(1700, -2) }],
    });
  });

  it("returns no ending if a nearby phrase is too quiet to include", () => {
    expect(analyzeWithTail(400, fallingPhrase, -22).detectedEnding).toBe("none");
  });

  it("returns no ending if a nearby quiet phrase is too short to include", () => {
    expect(analyzeWithTail(400, createVowel(baseHz, 1, [200, -1]), -17).detectedEnding).toBe(
      "none",
    );
  });

  it("ignores a quiet phrase that starts after more than 700 ms", () => {
    expect(analyzeWithTail(800, fallingPhrase, -18)).toMatchObject(unaffectedResult);
  });

  it("ignores a nearby quiet voice of another height", () => {
    expect(analyzeWithTail(400, createSentence(1.7 * baseHz, -6), -20)).toMatchObject(
      unaffectedResult,
    );
  });

  it("ignores a nearby quiet voice that is much less periodic", () => {
    const distantVoice = mixSamples(fallingPhrase, applyGain(createRumble(1000), -12));

    expect(analyzeWithTail(400, distantVoice, -22)).toMatchObject(unaffectedResult);
  });

  it("returns no ending if a falling filler follows after 900 ms", () => {
    expect(analyzeWithTail(900, createVowel(baseHz, 0, [200, -2])).detectedEnding).toBe("none");
  });

  it("keeps the ending if a last word also rises after 900 ms", () => {
    expect(analyzeWithTail(900, createVowel(baseHz, 0, [200, 4])).detectedEnding).toBe("rising");
  });

  it("classifies a long phrase that follows after 900 ms", () => {
    expect(analyzeWithTail(900, fallingPhrase).detectedEnding).toBe("falling");
  });

  it("times the automatic stop from the end of a long quiet phrase", () => {
    const quietPhrase = applyGain(concatenateSamples(fallingPhrase, fallingPhrase), -16);
    const analyzer = new CaptureAnalyzer();

    analyzer.pushSamples(createRecording(300, risingPhrase, 400, quietPhrase, 2500));

    expect(getDurationMs(analyzer.getSamples())).toBeGreaterThanOrEqual(3700 + 1200);
  });
});
