import { AudioManager, type AudioFocusType, type SessionOptions } from "react-native-audio-api";

/** Uses the speaker and ignores the silent switch. An omitted `iosMode` would reach iOS as nil. */
export const PLAYBACK_SESSION_OPTIONS: SessionOptions = {
  iosCategory: "playback",
  iosMode: "default",
};

/** A2DP keeps Bluetooth headphones as the output while the built-in microphone records. */
export const CAPTURE_SESSION_OPTIONS: SessionOptions = {
  iosCategory: "playAndRecord",
  iosMode: "default",
  iosOptions: ["defaultToSpeaker", "allowBluetoothA2DP"],
  iosAllowHaptics: true,
};

/** Registers a step that runs when the session closes. Steps run in reverse order. */
export type AddCleanup = (cleanup: () => unknown) => void;

/** Resolves once the most recent holder has closed the session. */
let lastClose = Promise.resolve();

/** Waits for the previous holder, and resolves to the function that releases the lock. */
function acquireLock(): Promise<() => void> {
  const previousClose = lastClose;
  return new Promise((resolve) => {
    lastClose = new Promise((releaseLock) => {
      previousClose.then(() => resolve(releaseLock));
    });
  });
}

/**
 * Gives `start` exclusive use of the audio hardware, configured with `options`. A capture and a
 * sound therefore never overlap, and neither changes the iOS category under the other.
 *
 * Resolves to a function that closes the session and never rejects. If activation or `start`
 * fails, the session is closed before the promise rejects.
 */
export async function openAudioSession(
  options: SessionOptions,
  start: (addCleanup: AddCleanup) => Promise<void>,
): Promise<() => Promise<void>> {
  const cleanups: (() => unknown)[] = [await acquireLock()];

  async function closeSession(): Promise<void> {
    for (const cleanup of cleanups) {
      try {
        await cleanup();
      } catch (error) {
        console.warn("An audio cleanup step failed; the remaining steps still run", error);
      }
    }
  }

  try {
    // The session stays active afterwards, so that other apps' music does not resume between clips.
    cleanups.unshift(() => AudioManager.setAudioSessionOptions(PLAYBACK_SESSION_OPTIONS));
    AudioManager.setAudioSessionOptions(options);
    await AudioManager.setAudioSessionActivity(true);
    await start((cleanup) => cleanups.unshift(cleanup));
    return closeSession;
  } catch (error) {
    await closeSession();
    throw error;
  }
}

/**
 * Calls `onInterrupted` when another app takes the audio or, on iOS, a device is added or removed.
 * On Android this is also the audio focus request. Returns the function that ends both.
 */
export function observeInterruptions(
  focusType: AudioFocusType,
  onInterrupted: () => void,
): () => void {
  const subscriptions = [
    AudioManager.addSystemEventListener("interruption", ({ type }) => {
      if (type === "began") onInterrupted();
    }),
    // The app's own switch between categories also reports a route change, which is ignored.
    AudioManager.addSystemEventListener("routeChange", ({ reason }) => {
      if (reason === "NewDeviceAvailable" || reason === "OldDeviceUnavailable") onInterrupted();
    }),
  ];
  AudioManager.observeAudioInterruptions(focusType);
  return () => {
    subscriptions.forEach((subscription) => subscription.remove());
    AudioManager.observeAudioInterruptions(false);
  };
}
