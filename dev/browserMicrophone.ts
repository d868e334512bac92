import { SAMPLE_RATE_HZ } from "@/analysis/constants";
import { createMicrophone, type StopRecording } from "@/services/createMicrophone";
import type { CaptureListener, Microphone } from "@/services/microphone";

/** Posts the input in chunks of five 128-sample render quanta, which is 40 ms. */
const PROCESSOR_SOURCE = `
registerProcessor("capture", class extends AudioWorkletProcessor {
  chunk = new Float32Array(640);
  sampleCount = 0;
  process([[samples]]) {
    if (!samples) return true;
    this.chunk.set(samples, this.sampleCount);
    this.sampleCount = (this.sampleCount + samples.length) % this.chunk.length;
    if (this.sampleCount === 0) this.port.postMessage(this.chunk);
    return true;
  }
});`;

function openInputStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
}

function closeInputStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

async function hasPermission(): Promise<boolean> {
  const { state } = await navigator.permissions.query({ name: "microphone" });
  return state === "granted";
}

async function requestPermission(): Promise<boolean> {
  try {
    closeInputStream(await openInputStream());
    return true;
  } catch (error) {
    // Any other error, such as a missing device, recurs in `startRecording` and is reported there.
    return (error as DOMException).name !== "NotAllowedError";
  }
}

async function startRecording(listener: CaptureListener): Promise<StopRecording> {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
  try {
    await context.audioWorklet.addModule(
      `data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`,
    );
    const node = new AudioWorkletNode(context, "capture", {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: "explicit",
    });
    node.port.onmessage = (event) => listener.onSamples(event.data);
    // Chromium starts a fake capture file at getUserMedia, so the graph is built first.
    const stream = await openInputStream();
    stream.getAudioTracks()[0].onended = listener.onInterrupted;
    context.createMediaStreamSource(stream).connect(node);
    return async () => {
      closeInputStream(stream);
      node.port.close();
      await context.close();
    };
  } catch (error) {
    await context.close();
    throw error;
  }
}

export function createBrowserMicrophone(): Microphone {
  return createMicrophone({ hasPermission, requestPermission, startRecording });
}
