import { CaptureAnalyzer } from "@/analysis/captureAnalyzer";

import { createScenarioMicrophone } from "../scenarioMicrophone";

beforeEach(() => {
  jest.useFakeTimers();
});

/** Captures until the analyzer or the microphone ends the capture. */
async function captureScenario(...scenario: Parameters<typeof createScenarioMicrophone>) {
  const microphone = createScenarioMicrophone(...scenario);
  const analyzer = new CaptureAnalyzer();
  const onInterrupted = jest.fn();
  await microphone.startCapture({
    onSamples(samples) {
      if (analyzer.pushSamples(samples).stopReason) void microphone.stopCapture();
    },
    onInterrupted,
    onError: jest.fn(),
  });
  await jest.runAllTimersAsync();
  return { analysis: analyzer.getAnalysis(), onInterrupted };
}

it.each([
  ["rising", { detectedEnding: "rising", lively: true }],
  ["falling", { detectedEnding: "falling", lively: true }],
  ["monotone", { detectedEnding: "level", lively: false }],
  ["rushed", { pauses: [], lively: true }],
  ["silence", { hasSignal: true, speechSpan: null }],
  ["zeros", { hasSignal: false }],
] as const)("is analysed in the scenario %s as %j", async (name, expectedAnalysis) => {
  const { analysis } = await captureScenario(name);

  expect(analysis).toMatchObject(expectedAnalysis);
});

it("pauses between the phrases of phrasesMs", async () => {
  const { analysis } = await captureScenario("phrased", [600, 900, 800]);

  expect(analysis.pauses).toHaveLength(2);
});

it("interrupts the capture once", async () => {
  const { onInterrupted } = await captureScenario("interrupted");

  expect(onInterrupted).toHaveBeenCalledTimes(1);
});

it("refuses the permission", async () => {
  expect(await createScenarioMicrophone("refused").requestPermission()).toBe(false);
});

it("fails to start", async () => {
  await expect(captureScenario("failed")).rejects.toThrow("microphone=failed");
});
