import { Asset } from "expo-asset";

import { SAMPLE_RATE_HZ } from "@/analysis/constants";
import {
  createPlaybackService,
  type Sound,
  type SoundListener,
} from "@/services/createPlaybackService";
import type { PlaybackService } from "@/services/playback";

function startClip(audioAsset: number, listener: SoundListener): Sound {
  const audio = new Audio(Asset.fromModule(audioAsset).uri);
  audio.onended = listener.onEnd;
  audio.play().catch(listener.onError);
  return {
    getPositionMs: () => audio.currentTime * 1000,
    release() {
      audio.pause();
      audio.removeAttribute("src");
      audio.load();
    },
  };
}

function startSamples(samples: Float32Array, listener: SoundListener): Sound {
  const buffer = new AudioBuffer({ length: samples.length, sampleRate: SAMPLE_RATE_HZ });
  buffer.getChannelData(0).set(samples);
  const context = new AudioContext();
  const source = new AudioBufferSourceNode(context, { buffer });
  source.onended = listener.onEnd;
  source.connect(context.destination);
  source.start();
  return {
    getPositionMs: () => context.currentTime * 1000,
    release: () => void context.close(),
  };
}

export function createBrowserPlayback(): PlaybackService {
  return createPlaybackService({ startClip, startSamples });
}
