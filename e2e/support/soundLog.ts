import { expect, type Page } from "@playwright/test";

export interface SoundLog {
  /** The URL of each clip that played to its end. */
  clipUrls: string[];
  /** Each in-memory buffer that played to its end. */
  buffers: { durationMs: number; peakAmplitude: number }[];
}

declare global {
  interface Window {
    soundLog: SoundLog;
  }
}

/** Logs the sounds of each later launch. They still play through the browser's audio output. */
export async function installSoundLog(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.soundLog = { clipUrls: [], buffers: [] };

    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      const url = this.src;
      this.addEventListener("ended", () => window.soundLog.clipUrls.push(url));
      return play.call(this);
    };

    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function (...parameters) {
      const buffer = this.buffer!;
      const entry = {
        durationMs: buffer.duration * 1000,
        peakAmplitude: buffer.getChannelData(0).reduce((peak, sample) => Math.max(peak, sample)),
      };
      this.addEventListener("ended", () => window.soundLog.buffers.push(entry));
      start.apply(this, parameters);
    };
  });
}

export function readSoundLog(page: Page): Promise<SoundLog> {
  return page.evaluate(() => window.soundLog);
}

/** Waits until `clipCount` clips have played to their end since the launch. */
export async function waitForClips(page: Page, clipCount: number): Promise<void> {
  await expect.poll(async () => (await readSoundLog(page)).clipUrls).toHaveLength(clipCount);
}
