import { readFile } from "node:fs/promises";
import path from "node:path";

import { ConverterType, create as createResampler } from "@alexanderolsen/libsamplerate-js";
import decodeAudio from "audio-decode";
import { WaveFile } from "wavefile";

import { SAMPLE_RATE_HZ } from "@/analysis/constants";

import { measurePowerDb } from "./sampleEditing";

/** A writer that streams cannot know the data size, and declares a placeholder of 2 to 4 GiB. */
const MIN_PLACEHOLDER_BYTE_COUNT = 2 ** 30;

/** Throws for a truncated WAV file, which the decoder would read as a shorter recording. */
function assertCompleteWav(bytes: Uint8Array): void {
  const { chunkSize, samples } = new WaveFile(bytes).data as {
    chunkSize: number;
    samples: Uint8Array;
  };
  if (samples.length < chunkSize && chunkSize < MIN_PLACEHOLDER_BYTE_COUNT)
    throw new Error(
      `The WAV file is truncated: it has ${samples.length} of ${chunkSize} data bytes`,
    );
}

/** Mixing the channels instead would cancel speech that is inverted in one of them. */
function selectLoudestChannel(channels: Float32Array[]): Float32Array {
  return channels.reduce((loudest, channel) =>
    measurePowerDb(channel) > measurePowerDb(loudest) ? channel : loudest,
  );
}

/** Converts mono `samples` from `sampleRateHz` to the analyzer's rate. */
async function resample(samples: Float32Array, sampleRateHz: number): Promise<Float32Array> {
  const resampler = await createResampler(1, sampleRateHz, SAMPLE_RATE_HZ, {
    converterType: ConverterType.SRC_SINC_FASTEST,
  });
  const resampled = resampler.simple(samples);
  resampler.destroy();
  return resampled;
}

/** Decodes a WAV or MP3 file to mono samples at `SAMPLE_RATE_HZ`. */
export async function readAudioFile(filePath: string): Promise<Float32Array> {
  const bytes = await readFile(filePath);
  const { channelData, sampleRate } = await decodeAudio(bytes);
  if (path.extname(filePath).toLowerCase() === ".wav") assertCompleteWav(bytes);
  if (channelData.length === 0) throw new Error("The file contains no audio samples");
  return resample(selectLoudestChannel(channelData), sampleRate);
}
