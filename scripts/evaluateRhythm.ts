import { parseArgs } from "node:util";

import { ACCENTS } from "@/domain/content";

import { readAudioFile } from "./audio/readAudioFile";
import { printFailures, reportTargets } from "./evaluation/measure";
import { readSentences } from "./evaluation/readSentences";
import { resolveArgumentPath } from "./evaluation/resolveArgumentPath";
import { RHYTHM_MEASURES, scoreReadings, type ScoredReadings } from "./evaluation/rhythmMeasures";
import { createRoomNoise } from "./evaluation/rhythmVariants";
import { runCommand } from "./runCommand";

const USAGE = "Usage: npm run evaluate:rhythm -- [--noise FILE]";

runCommand(async () => {
  const { values } = parseArgs({
    options: { noise: { type: "string" }, help: { type: "boolean" } },
  });
  if (values.help) return console.log(USAGE);
  const noise = values.noise
    ? await readAudioFile(resolveArgumentPath(values.noise))
    : createRoomNoise();

  const readings: ScoredReadings[] = [];
  for (const sentence of readSentences().filter(({ section }) => section === "rhythm")) {
    for (const accent of ACCENTS) readings.push(await scoreReadings(sentence, accent, noise));
  }

  printFailures(RHYTHM_MEASURES, readings);
  if (!reportTargets(RHYTHM_MEASURES, readings)) process.exitCode = 1;
});
