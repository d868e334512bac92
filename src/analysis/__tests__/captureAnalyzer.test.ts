import { getDurationMs } from "../../../scripts/audio/sampleEditing";
import { analyzeSamples, CaptureAnalyzer } from "../captureAnalyzer";
import { MAX_LIVE_ENTRY_COUNT } from "../liveTracker";
import { isVoiced } from "../pitchContour";
import type { StopReason } from "../types";
import {
  applyGain,
  concatenateSamples,
  createCreak,
  createHum,
  createRecording,
  createSentence,
  createSilence,
  createTap,
  createVowel,
  mixSamples,
} from "./testSignals";

const SENTENCE = createSentence(210, 8);
const LONG_SPEECH = concatenateSamples(...new Array<Float32Array>(11).fill(SENTENCE));

function runCapture(samples: Float32Array): {
  analyzer: CaptureAnalyzer;
  stopReason: StopReason | null;
  stopMs: number;
} {
  const analyzer = new CaptureAnalyzer();
  const { stopReason } = analyzer.pushSamples(samples);
  return { analyzer, stopReason, stopMs: getDurationMs(analyzer.getSamples()) };
}

describe("automatic stop", () => {
  it.each([
    ["a quiet room", createRecording(500, SENTENCE, 2500)],
    ["a tap", createRecording(500, SENTENCE, 600, createTap(300), 2000)],
    ["mains hum", mixSamples(createRecording(500, SENTENCE, 2500), createHum(4000, 60))],
  ])("occurs 1.2 to 1.5 s after speech that is followed by %s", (_, samples) => {
    const { stopReason, stopMs } = runCapture(samples);

    expect(stopReason).toBe("silenceTimeout");
    expect(stopMs - 1500).toBeGreaterThanOrEqual(1200);
    expect(stopMs - 1500).toBeLessThanOrEqual(1500);
  });

  it("does not occur in a hesitation of 1 s", () => {
    expect(runCapture(createRecording(300, SENTENCE, 1000, SENTENCE)).stopReason).toBeNull();
  });

  it("does not occur while loud speech has no pitch", () => {
    const samples = createRecording(300, SENTENCE, 900, createCreak(300), 700, createCreak(300));

    expect(runCapture(samples).stopReason).toBeNull();
  });

  it("occurs after 5 s without speech", () => {
    expect(runCapture(createRecording(6000))).toMatchObject({
      stopReason: "noSpeechTimeout",
      stopMs: 5000,
    });
  });

  it("does not classify leading hum as speech", () => {
    expect(runCapture(createHum(6000, 50)).stopReason).toBe("noSpeechTimeout");
  });

  it("does not truncate speech that starts just before 5 s", () => {
    expect(runCapture(createRecording(4940, SENTENCE)).stopReason).toBeNull();
  });

  it("occurs at 10 s while speech continues", () => {
    expect(runCapture(LONG_SPEECH)).toMatchObject({ stopReason: "durationLimit", stopMs: 10_000 });
  });

  it("discards later chunks", () => {
    const { analyzer, stopMs } = runCapture(createRecording(300, SENTENCE, 2000));

    analyzer.pushSamples(SENTENCE);

    expect(getDurationMs(analyzer.getSamples())).toBe(stopMs);
  });
});

describe("analysis", () => {
  it("returns a contour but no ending for speech that is truncated at 10 s", () => {
    const analysis = runCapture(LONG_SPEECH).analyzer.getAnalysis();

    expect(analysis.contour.semitones.length).toBeGreaterThan(490);
    expect(analysis.detectedEnding).toBe("none");
  });

  it("classifies speech that finished shortly before 10 s", () => {
    const samples = createRecording(400, LONG_SPEECH.subarray(0, 9 * SENTENCE.length), 700);

    expect(runCapture(samples).analyzer.getAnalysis().detectedEnding).toBe("rising");
  });

  it.each([
    ["only zeros", createSilence(500), false],
    ["a quiet room", createRecording(500), true],
  ])("detects whether a microphone that delivers %s has a signal", (_, samples, expectedSignal) => {
    expect(runCapture(samples).analyzer.getAnalysis().hasSignal).toBe(expectedSignal);
  });

  it("matches analyzeSamples on the same samples", () => {
    const { analyzer } = runCapture(createRecording(300, SENTENCE, 2000));

    expect(analyzer.getAnalysis()).toEqual(analyzeSamples(analyzer.getSamples()));
  });

  it("covers a whole file in analyzeSamples, past the timeouts and the duration limit", () => {
    const samples = createRecording(6000, SENTENCE, 3500, createSentence(210, -8), 300);

    expect(analyzeSamples(samples).detectedEnding).toBe("falling");
  });
});

describe("live contour", () => {
  it("is empty before the speech", () => {
    expect(runCapture(createRecording(1000)).analyzer.getLiveContour().semitones).toEqual([]);
  });

  it("reaches within 100 ms of the latest sample", () => {
    const { analyzer } = runCapture(createRecording(500, createVowel(210, 0, [400, 4])));

    expect(analyzer.getLiveContour().semitones.length).toBeGreaterThanOrEqual(15);
  });

  it("equals the final contour once the speech has ended", () => {
    const { analyzer } = runCapture(createRecording(500, SENTENCE, 500));

    expect(analyzer.getLiveContour()).toEqual(analyzer.getAnalysis().contour);
  });

  it("drops a distant voice when the learner starts", () => {
    const distantVoice = applyGain(createSentence(120, -5), -20);

    const { analyzer } = runCapture(createRecording(300, distantVoice, 500, SENTENCE, 300));

    expect(analyzer.getLiveContour().semitones.filter(isVoiced).length).toBeLessThanOrEqual(50);
  });

  it("covers 10 s with a bounded number of entries", () => {
    const { hopMs, semitones } = runCapture(LONG_SPEECH).analyzer.getLiveContour();

    expect(semitones.length).toBeLessThanOrEqual(MAX_LIVE_ENTRY_COUNT);
    expect(semitones.length * hopMs).toBeGreaterThan(9800);
  });
});

describe("samples and level", () => {
  it("copies each chunk, which the microphone reuses", () => {
    const analyzer = new CaptureAnalyzer();
    const chunk = Float32Array.of(0.25, -0.5);

    analyzer.pushSamples(chunk);
    chunk.fill(0);

    expect(Array.from(analyzer.getSamples())).toEqual([0.25, -0.5]);
  });

  it("keeps every sample in one buffer", () => {
    const { analyzer } = runCapture(SENTENCE);
    const { buffer } = analyzer.getSamples();

    analyzer.pushSamples(LONG_SPEECH);

    expect(analyzer.getSamples().buffer).toBe(buffer);
  });

  it("raises the input level with the voice", () => {
    const analyzer = new CaptureAnalyzer();

    expect(analyzer.pushSamples(createRecording(300)).inputLevel).toBe(0);
    expect(analyzer.pushSamples(createVowel(210, 0, [200, 0])).inputLevel).toBeGreaterThan(0.7);
  });
});
