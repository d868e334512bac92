import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { test as baseTest, expect } from "@playwright/test";
import { WaveFile } from "wavefile";

import { SAMPLE_RATE_HZ } from "@/analysis/constants";
import type { Language } from "@/domain/settings";

import { AppDriver } from "./appDriver";

const INT16_MAXIMUM = 32_767;

interface TestFixtures {
  language: Language;
  app: AppDriver;
  /** Sets the 16 kHz samples that getUserMedia delivers from the start of each later capture. */
  setMicrophoneInput: (samples: Float32Array) => Promise<void>;
}

interface WorkerFixtures {
  microphoneFilePath: string;
}

function encodeWav(samples: Float32Array): Uint8Array {
  const wav = new WaveFile();
  const pcmSamples = Int16Array.from(samples, (sample) => sample * INT16_MAXIMUM);
  wav.fromScratch(1, SAMPLE_RATE_HZ, "16", pcmSamples);
  return wav.toBuffer();
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  language: ["en", { option: true }],

  microphoneFilePath: [
    async ({ browserName }, provide, { project, workerIndex }) => {
      await mkdir(project.outputDir, { recursive: true });
      await provide(path.join(project.outputDir, `${browserName}-${workerIndex}-microphone.wav`));
    },
    { scope: "worker" },
  ],

  launchOptions: [
    ({ launchOptions, microphoneFilePath }, provide) =>
      provide({
        ...launchOptions,
        args: [
          "--use-fake-device-for-media-stream",
          // Chromium reads the file again for each stream.
          `--use-file-for-fake-audio-capture=${microphoneFilePath}%noloop`,
        ],
      }),
    { scope: "worker" },
  ],

  setMicrophoneInput: ({ microphoneFilePath }, provide) =>
    provide((samples) => writeFile(microphoneFilePath, encodeWav(samples))),

  app: async ({ context, page, language }, provide) => {
    const pageErrors: Error[] = [];
    context.on("weberror", (webError) => pageErrors.push(webError.error()));
    await provide(new AppDriver(page, language));
    expect(pageErrors, "Uncaught errors in the page").toEqual([]);
  },
});

export { expect };
