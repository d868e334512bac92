// The part of react-native-audio-api 0.13.6 that the adapters use, modelled on its native source.
import type { SessionOptions } from "react-native-audio-api";

type Result = { status: "success" } | { status: "error"; message: string };
type EventCallback = (event: object) => void;

const SUCCESS: Result = { status: "success" };

function createState() {
  return {
    requestedOptions: null as SessionOptions | null,
    /** The options in effect. They apply on activation, or at once while the session is active. */
    activeOptions: null as SessionOptions | null,
    activationError: null as Error | null,
    focusType: false as string | false,
    subscriptions: new Set<{ name: string; callback: EventCallback }>(),
    recorderStartResult: Promise.resolve(SUCCESS),
    recorders: [] as AudioRecorder[],
    contexts: [] as AudioContext[],
    sources: [] as BufferSource[],
  };
}

export const audioApi = createState();

export function resetAudioApi(): void {
  Object.assign(audioApi, createState());
}

export function emitSystemEvent(name: string, event: object): void {
  for (const subscription of [...audioApi.subscriptions]) {
    if (subscription.name === name) subscription.callback(event);
  }
}

export const AudioManager = {
  setAudioSessionOptions(options: SessionOptions): void {
    audioApi.requestedOptions = options;
    if (audioApi.activeOptions !== null) audioApi.activeOptions = options;
  },
  async setAudioSessionActivity(isActive: boolean): Promise<void> {
    await Promise.resolve();
    if (audioApi.activationError) throw audioApi.activationError;
    audioApi.activeOptions = isActive ? audioApi.requestedOptions : null;
  },
  observeAudioInterruptions(focusType: string | false): void {
    audioApi.focusType = focusType;
  },
  addSystemEventListener(name: string, callback: EventCallback) {
    const subscription = { name, callback };
    audioApi.subscriptions.add(subscription);
    return { remove: () => audioApi.subscriptions.delete(subscription) };
  },
};

export class AudioRecorder {
  isRunning = false;
  optionsAtStart: SessionOptions | null = null;
  callbackOptions: object | null = null;
  audioCallback: EventCallback | null = null;
  errorCallback: EventCallback | null = null;
  enableFileOutput = jest.fn();

  constructor() {
    audioApi.recorders.push(this);
  }
  async start(): Promise<Result> {
    if (this.isRunning) return { status: "error", message: "Recorder is already recording" };
    this.optionsAtStart = audioApi.activeOptions;
    const result = await audioApi.recorderStartResult;
    this.isRunning = result.status === "success";
    return result;
  }
  async stop(): Promise<Result> {
    await Promise.resolve();
    this.isRunning = false;
    return SUCCESS;
  }
  onAudioReady(options: object, callback: EventCallback): Result {
    this.callbackOptions = options;
    this.audioCallback = callback;
    return SUCCESS;
  }
  clearOnAudioReady(): void {
    this.audioCallback = null;
  }
  onError(callback: EventCallback): void {
    this.errorCallback = callback;
  }
  clearOnError(): void {
    this.errorCallback = null;
  }
  emitSamples(samples: Float32Array): void {
    this.audioCallback?.({ buffer: { getChannelData: () => samples } });
  }
}

class BufferSource {
  buffer: { getChannelData(): Float32Array } | null = null;
  onEnded: (() => void) | null = null;
  isConnected = false;
  isPlaying = false;

  connect(): void {
    this.isConnected = true;
  }
  disconnect(): void {
    this.isConnected = false;
  }
  start(): void {
    this.isPlaying = true;
  }
  stop(): void {
    this.isPlaying = false;
  }
}

export class AudioContext {
  state = "suspended";
  currentTime = 0;
  destination = {};
  isDeviceDisconnected = false;

  constructor(readonly options: { sampleRate: number }) {
    audioApi.contexts.push(this);
  }
  async resume(): Promise<void> {
    if (this.isDeviceDisconnected) throw new Error("Failed to resume audio context.");
    this.state = "running";
  }
  async suspend(): Promise<void> {
    this.state = "suspended";
  }
  async close(): Promise<void> {
    this.state = "closed";
  }
  createBuffer(_channelCount: number, length: number) {
    if (length <= 0) throw new Error("The number of frames provided is 0");
    const samples = new Float32Array(length);
    return { getChannelData: () => samples };
  }
  createBufferSource(): BufferSource {
    const source = new BufferSource();
    audioApi.sources.push(source);
    return source;
  }
}
