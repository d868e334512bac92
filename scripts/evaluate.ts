import { parseArgs } from "node:util";

import { readCorpus } from "./evaluation/corpus";
import {
  analyzeClip,
  BREAKDOWN_MEASURES,
  TARGET_MEASURES,
  type AnalyzedClip,
} from "./evaluation/corpusMeasures";
import { formatTally, printFailures, reportTargets, sumTallies } from "./evaluation/measure";
import { resolveArgumentPath } from "./evaluation/resolveArgumentPath";
import { runCommand } from "./runCommand";

const USAGE = "Usage: npm run evaluate -- [--failures] CORPUS_DIRECTORY";

function printBreakdown(clips: AnalyzedClip[], field: "group" | "condition" | "speakerType"): void {
  const speechClips = clips.filter((clip) => clip.expectedEnding !== "none");
  const rows = [...new Set(speechClips.map((clip) => clip[field]))].map((value) => {
    const matchingClips = speechClips.filter((clip) => clip[field] === value);
    const cells = BREAKDOWN_MEASURES.map((measure) => [
      measure.name,
      formatTally(sumTallies(measure, matchingClips)),
    ]);
    return [value, Object.fromEntries(cells)];
  });
  console.log(`By ${field}`);
  console.table(Object.fromEntries(rows));
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { failures: { type: "boolean" }, help: { type: "boolean" } },
    allowPositionals: true,
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length !== 1) throw new Error(USAGE);

  const corpusDirectory = resolveArgumentPath(positionals[0]);
  const clips: AnalyzedClip[] = [];
  for await (const clip of readCorpus(corpusDirectory)) clips.push(analyzeClip(clip));

  printBreakdown(clips, "group");
  printBreakdown(clips, "condition");
  printBreakdown(clips, "speakerType");
  if (values.failures) printFailures(TARGET_MEASURES, clips);
  if (!reportTargets(TARGET_MEASURES, clips)) process.exitCode = 1;
});
