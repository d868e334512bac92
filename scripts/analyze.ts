import { parseArgs } from "node:util";

import type { Sentence } from "@/domain/content";

import { readAudioFile } from "./audio/readAudioFile";
import { describeRecording } from "./evaluation/describeRecording";
import { readSentences } from "./evaluation/readSentences";
import { resolveArgumentPath } from "./evaluation/resolveArgumentPath";
import { runCommand } from "./runCommand";

const USAGE = "Usage: npm run --silent analyze -- [--sentence ID] FILE...";

function findSentence(sentenceId: string): Sentence {
  const sentence = readSentences().find(({ id }) => id === sentenceId);
  if (!sentence) throw new Error(`--sentence "${sentenceId}" is not the id of a bundled sentence`);
  return sentence;
}

runCommand(async () => {
  const { values, positionals: filePaths } = parseArgs({
    options: { sentence: { type: "string" }, help: { type: "boolean" } },
    allowPositionals: true,
  });
  if (values.help) return console.log(USAGE);
  if (filePaths.length === 0) throw new Error(USAGE);
  const sentence = values.sentence === undefined ? undefined : findSentence(values.sentence);

  for (const filePath of filePaths) {
    await readAudioFile(resolveArgumentPath(filePath)).then(
      (samples) =>
        console.log(JSON.stringify({ filePath, ...describeRecording(samples, sentence) })),
      (error: Error) => {
        console.error(`Cannot read ${filePath}: ${error.message}`);
        process.exitCode = 1;
      },
    );
  }
});
