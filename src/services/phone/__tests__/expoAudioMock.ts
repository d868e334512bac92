// The part of expo-audio 57 that the adapters use, modelled on its native source.
import type { AudioPlayerOptions, AudioStatus } from "expo-audio";

import { audioApi } from "./audioApiMock";

type StatusListener = (status: Partial<AudioStatus>) => void;

class AudioPlayer {
  currentTime = 0;
  isPlaying = false;
  isRegistered = true;
  isReleased = false;
  categoryAtPlay: string | undefined;
  listeners = new Set<StatusListener>();

  constructor(
    readonly source: number,
    readonly options: AudioPlayerOptions,
  ) {}
  play(): void {
    if (expoAudio.playError) throw expoAudio.playError;
    this.categoryAtPlay = audioApi.activeOptions?.iosCategory;
    this.isPlaying = true;
  }
  pause(): void {
    this.assertNotReleased();
    this.isPlaying = false;
  }
  remove(): void {
    this.assertNotReleased();
    this.isRegistered = false;
  }
  release(): void {
    this.isReleased = true;
  }
  addListener(_eventName: string, listener: StatusListener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }
  emitStatus(status: Partial<AudioStatus>): void {
    this.listeners.forEach((listener) =>
      listener({ playing: false, didJustFinish: false, error: null, ...status }),
    );
  }
  private assertNotReleased(): void {
    if (this.isReleased) throw new Error("Cannot use shared object that was already released");
  }
}

function createState() {
  return {
    players: [] as AudioPlayer[],
    playError: null as Error | null,
    isPermissionGranted: true,
    isPromptAccepted: true,
    promptCount: 0,
  };
}

export const expoAudio = createState();

export function resetExpoAudio(): void {
  Object.assign(expoAudio, createState());
}

export function createAudioPlayer(source: number, options: AudioPlayerOptions): AudioPlayer {
  const player = new AudioPlayer(source, options);
  expoAudio.players.push(player);
  return player;
}

export async function getRecordingPermissionsAsync() {
  return { granted: expoAudio.isPermissionGranted };
}

export async function requestRecordingPermissionsAsync() {
  expoAudio.promptCount += 1;
  return { granted: expoAudio.isPromptAccepted };
}
