import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { INT16_FULL_SCALE } from "./loudness";
import { runProgram } from "./runProgram";
import { readAudioFile } from "../audio/readAudioFile";

const MODEL_DIRECTORY = "/usr/share/pocketsphinx/model/en-us";
const MODEL_ARGUMENTS = [
  ...["-hmm", join(MODEL_DIRECTORY, "en-us")],
  ...["-lm", join(MODEL_DIRECTORY, "en-us.lm.bin")],
  ...["-dict", join(MODEL_DIRECTORY, "cmudict-en-us.dict")],
  // This limit on active HMMs per frame halves the decoding time at the same error rate.
  ...["-maxhmmpf", "3000"],
];

/** Returns the words that pocketsphinx's US English model hears in each file. */
export async function recognizeFiles(filePaths: string[]): Promise<string[][]> {
  const directory = await mkdtemp(join(tmpdir(), "pitchlark-recognizer-"));
  const controlPath = join(directory, "control.txt");
  const hypothesisPath = join(directory, "hypotheses.txt");
  try {
    for (const [index, filePath] of filePaths.entries()) {
      const samples = await readAudioFile(filePath);
      const pcm = Int16Array.from(samples, (sample) => sample * (INT16_FULL_SCALE - 1));
      await writeFile(join(directory, `${index}.raw`), pcm);
    }
    await writeFile(controlPath, filePaths.map((_, index) => `${index}\n`).join(""));
    await runProgram("pocketsphinx_batch", [
      ...MODEL_ARGUMENTS,
      ...["-adcin", "yes", "-cepdir", directory, "-cepext", ".raw"],
      ...["-ctl", controlPath, "-hyp", hypothesisPath],
    ]);

    // Each line is "WORD... (INDEX SCORE)".
    const lines = (await readFile(hypothesisPath, "utf8")).trimEnd().split("\n");
    return lines.map((line) => line.slice(0, line.lastIndexOf("(")).split(" ").filter(Boolean));
  } finally {
    await rm(directory, { recursive: true });
  }
}
