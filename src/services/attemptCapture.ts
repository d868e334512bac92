import { AppState, type NativeEventSubscription } from "react-native";

import { CaptureAnalyzer } from "@/analysis/captureAnalyzer";
import { SAMPLE_RATE_HZ } from "@/analysis/constants";
import type { UtteranceAnalysis } from "@/analysis/types";

import { createLiveCapture, type LiveCapture } from "./liveCapture";
import type { Microphone } from "./microphone";

/** Capture continues this long after Done, so that the last syllable is kept. */
export const FINISH_DELAY_MS = 300;

/** Time for Android to report the app as active again after its permission dialog. */
const FOREGROUND_DELAY_MS = 400;

/** The meter and the live line update at most 25 times a second, whatever the chunk size. */
const PUBLISH_INTERVAL_SAMPLE_COUNT = SAMPLE_RATE_HZ / 25;

export type CaptureProblem = "permissionRefused" | "microphoneFailed" | "noSpeech" | "interrupted";

/** Unless the capture is cancelled, exactly one of `onSpeech` and `onProblem` is called. */
export interface AttemptCaptureListener {
  /** Called just before the microphone opens. */
  onOpening(): void;
  onStart(liveCapture: LiveCapture): void;
  onSpeech(analysis: UtteranceAnalysis, samples: Float32Array): void;
  onProblem(problem: CaptureProblem): void;
}

function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** One use of the microphone, from the permission check to the analysis. */
export class AttemptCapture {
  private readonly analyzer = new CaptureAnalyzer();
  private readonly liveCapture = createLiveCapture(this.analyzer.getLiveContour());
  private hasEnded = false;
  private unpublishedSampleCount = 0;
  private appStateSubscription?: NativeEventSubscription;
  private finishTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly microphone: Microphone,
    private readonly listener: AttemptCaptureListener,
  ) {}

  /** `openingDelayMs` separates the permission check from opening the microphone. Never rejects. */
  async start(openingDelayMs: number): Promise<void> {
    try {
      if (!(await this.microphone.requestPermission())) return this.fail("permissionRefused");
      if (AppState.currentState === "background") await sleep(FOREGROUND_DELAY_MS);
      if (AppState.currentState === "background") return this.fail("interrupted");
      if (this.hasEnded) return;
      this.observeBackgrounding();
      if (openingDelayMs > 0) await sleep(openingDelayMs);
      if (!this.hasEnded) await this.openMicrophone();
    } catch {
      this.fail("microphoneFailed");
    }
  }

  /** Ends the capture after `FINISH_DELAY_MS` and reports its outcome. */
  finish(): void {
    this.finishTimer ??= setTimeout(() => this.complete(), FINISH_DELAY_MS);
  }

  /** Releases the microphone and reports nothing. */
  cancel(): void {
    if (this.hasEnded) return;
    this.hasEnded = true;
    clearTimeout(this.finishTimer);
    this.appStateSubscription?.remove();
    void this.microphone.stopCapture();
  }

  /** The permission dialog backgrounds the app on Android, so this must follow it. */
  private observeBackgrounding(): void {
    this.appStateSubscription = AppState.addEventListener("change", (status) => {
      if (status === "background") this.fail("interrupted");
    });
  }

  private async openMicrophone(): Promise<void> {
    this.listener.onOpening();
    await this.microphone.startCapture({
      onSamples: (samples) => this.pushSamples(samples),
      onInterrupted: () => this.fail("interrupted"),
      onError: () => this.fail("microphoneFailed"),
    });
    if (!this.hasEnded) this.listener.onStart(this.liveCapture);
  }

  private pushSamples(samples: Float32Array): void {
    const { inputLevel, stopReason } = this.analyzer.pushSamples(samples);
    if (stopReason !== null) return this.complete();
    this.unpublishedSampleCount += samples.length;
    if (this.unpublishedSampleCount < PUBLISH_INTERVAL_SAMPLE_COUNT) return;
    this.unpublishedSampleCount = 0;
    this.liveCapture.publish(inputLevel, this.analyzer.getLiveContour());
  }

  private complete(): void {
    if (this.hasEnded) return;
    const analysis = this.analyzer.getAnalysis();
    if (!analysis.hasSignal) return this.fail("microphoneFailed");
    if (analysis.voicedSpan === null) return this.fail("noSpeech");
    this.cancel();
    this.listener.onSpeech(analysis, this.analyzer.getSamples());
  }

  private fail(problem: CaptureProblem): void {
    if (this.hasEnded) return;
    this.cancel();
    this.listener.onProblem(problem);
  }
}
