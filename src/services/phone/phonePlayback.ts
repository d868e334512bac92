import { createAudioPlayer } from "expo-audio";
import { AudioContext } from "react-native-audio-api";

import { SAMPLE_RATE_HZ } from "@/analysis/constants";
import {
  createPlaybackService,
  type Sound,
  type SoundListener,
} from "@/services/createPlaybackService";
import type { PlaybackService } from "@/services/playback";

import {
  observeInterruptions,
  openAudioSession,
  PLAYBACK_SESSION_OPTIONS,
  type AddCleanup,
} from "./audioSession";

type GetPositionMs = Sound["getPositionMs"];

/** Runs `start` once the audio session is free, unless the sound was released by then. */
function startSound(
  listener: SoundListener,
  start: (addCleanup: AddCleanup) => Promise<GetPositionMs>,
): Sound {
  let isReleased = false;
  let getPositionMs: GetPositionMs = () => 0;
  const session = openAudioSession(PLAYBACK_SESSION_OPTIONS, async (addCleanup) => {
    if (!isReleased) getPositionMs = await start(addCleanup);
  }).catch(listener.onError);

  return {
    getPositionMs: () => getPositionMs(),
    release() {
      isReleased = true;
      session.then((closeSession) => closeSession?.());
    },
  };
}

function startClipPlayer(
  audioAsset: number,
  listener: SoundListener,
  addCleanup: AddCleanup,
): GetPositionMs {
  // By default expo-audio deactivates the iOS session 100 ms after a clip, even under a capture.
  const player = createAudioPlayer(audioAsset, { keepAudioSessionActive: true });
  // `remove` only unregisters the player; `release` frees it.
  addCleanup(() => player.release());
  addCleanup(() => player.remove());
  // Pausing is what returns the audio focus on Android.
  addCleanup(() => player.pause());

  let hasStarted = false;
  const subscription = player.addListener("playbackStatusUpdate", (status) => {
    // expo-audio pauses for a call, and would resume mid-sentence after it.
    const wasPausedBySystem = hasStarted && status.timeControlStatus === "paused";
    hasStarted ||= status.playing;
    if (status.error) listener.onError(new Error(status.error));
    else if (status.didJustFinish || wasPausedBySystem) listener.onEnd();
  });
  addCleanup(() => subscription.remove());

  player.play();
  return () => player.currentTime * 1000;
}

function startBufferSource(
  context: AudioContext,
  samples: Float32Array,
  listener: SoundListener,
  addCleanup: AddCleanup,
): GetPositionMs {
  const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE_HZ);
  // The native `copyToChannel` ignores a view's offset and length, so it cannot take a subarray.
  buffer.getChannelData(0).set(samples);

  const source = context.createBufferSource();
  addCleanup(() => {
    source.onEnded = null;
    source.disconnect();
    source.buffer = null;
  });
  source.buffer = buffer;
  source.onEnded = listener.onEnd;
  source.connect(context.destination);
  source.start();
  addCleanup(() => source.stop());

  const startTimeSeconds = context.currentTime;
  return () => (context.currentTime - startTimeSeconds) * 1000;
}

/** Plays bundled clips through expo-audio and samples through react-native-audio-api. */
export function createPhonePlayback(): PlaybackService {
  // Reused, because a context holds a worklet runtime until it is garbage-collected.
  let context: AudioContext | undefined;

  async function resumeContext(): Promise<AudioContext> {
    if (context !== undefined) {
      try {
        await context.resume();
        return context;
      } catch {
        // On Android, a suspended output stream is lost when its device is disconnected.
        await context.close();
      }
    }
    // A native buffer source does not resample, so the context runs at the samples' rate.
    context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
    await context.resume();
    return context;
  }

  return createPlaybackService({
    startClip: (audioAsset, listener) =>
      startSound(listener, async (addCleanup) => startClipPlayer(audioAsset, listener, addCleanup)),
    startSamples: (samples, listener) =>
      startSound(listener, async (addCleanup) => {
        addCleanup(observeInterruptions("gainTransient", listener.onEnd));
        const runningContext = await resumeContext();
        addCleanup(() => runningContext.suspend());
        return startBufferSource(runningContext, samples, listener, addCleanup);
      }),
  });
}
