import { readFile } from "node:fs/promises";

import { ConverterType, create as createResampler } from "@alexanderolsen/libsamplerate-js";
import decodeAudio from "audio-decode";

import { SAMPLE_RATE_HZ } from "@/analysis/constants";

function mixToMono(channels: Float32Array[]): Float32Array {
  return channels[0].map(
    (_, index) => channels.reduce((sum, channel) => sum + channel[index], 0) / channels.length,
  );
}

/** Converts mono `samples` from `sampleRateHz` to the analyzer's rate. */
export async function resample(samples: Float32Array, sampleRateHz: number): Promise<Float32Array> {
  const resampler = await createResampler(1, sampleRateHz, SAMPLE_RATE_HZ, {
    converterType: ConverterType.SRC_SINC_FASTEST,
  });
  const resampled = resampler.simple(samples);
  resampler.destroy();
  return resampled;
}

/** Decodes a WAV or MP3 file to mono samples at `SAMPLE_RATE_HZ`. */
export async function readAudioFile(filePath: string): Promise<Float32Array> {
  const { channelData, sampleRate } = await decodeAudio(await readFile(filePath));
  if (channelData.length === 0) throw new Error("The file contains no audio samples");
  return resample(mixToMono(channelData), sampleRate);
}
