import { SAMPLE_RATE_HZ } from "@/analysis/constants";
import { createMicrophone } from "@/services/createMicrophone";
import type { Microphone } from "@/services/microphone";

import { FAKE_CHUNK_SAMPLE_COUNT } from "./microphone.fake";
import type { Scenario } from "./scenario";
import { synthesizeNamedVoice } from "./voices";
import { synthesizeSilence } from "./voiceSynthesizer";

type MicrophoneScenario = NonNullable<Scenario["microphone"]>;

const CHUNK_DURATION_MS = (FAKE_CHUNK_SAMPLE_COUNT * 1000) / SAMPLE_RATE_HZ;
const INTERRUPTION_TIME_MS = 1000;

/** The start of the input. Room noise follows it, or zeros in the "zeros" scenario. */
function synthesizeSpeech(name: MicrophoneScenario, phrasesMs?: number[]): Float32Array {
  switch (name) {
    case "silence":
    case "zeros":
    case "refused":
    case "failed":
      return new Float32Array();
    case "interrupted":
      return synthesizeNamedVoice("rising");
    default:
      return synthesizeNamedVoice(name, phrasesMs);
  }
}

/** Delivers the named scenario's input in real time, from its start for each capture. */
export function createScenarioMicrophone(
  name: MicrophoneScenario,
  phrasesMs?: number[],
): Microphone {
  const hasPermission = async (): Promise<boolean> => name !== "refused";
  const speech = synthesizeSpeech(name, phrasesMs);
  const silentChunk =
    name === "zeros"
      ? new Float32Array(FAKE_CHUNK_SAMPLE_COUNT)
      : synthesizeSilence(CHUNK_DURATION_MS);

  function getChunk(chunkIndex: number): Float32Array {
    const offset = chunkIndex * FAKE_CHUNK_SAMPLE_COUNT;
    return offset < speech.length
      ? speech.subarray(offset, offset + FAKE_CHUNK_SAMPLE_COUNT)
      : silentChunk;
  }

  return createMicrophone({
    hasPermission,
    requestPermission: hasPermission,
    async startRecording(listener) {
      if (name === "failed" || name === "refused") {
        throw new Error(`The recorder cannot start in the scenario microphone=${name}`);
      }
      const startTimeMs = Date.now();
      let chunkCount = 0;
      const interval = setInterval(() => {
        const elapsedMs = Date.now() - startTimeMs;
        // A late timer delivers several chunks, as a real recorder does after a busy frame.
        for (; (chunkCount + 1) * CHUNK_DURATION_MS <= elapsedMs; chunkCount += 1) {
          if (name === "interrupted" && chunkCount * CHUNK_DURATION_MS >= INTERRUPTION_TIME_MS) {
            listener.onInterrupted();
          } else {
            listener.onSamples(getChunk(chunkCount));
          }
        }
      }, CHUNK_DURATION_MS);
      return async () => clearInterval(interval);
    },
  });
}
