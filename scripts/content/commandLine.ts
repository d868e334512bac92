import { parseArgs } from "node:util";

import type { SourceSentence } from "./sources";

/** The number of external programs that a content script runs at once. */
export const JOB_COUNT = 3;

/** Filters `sources` by the repeatable options `--level` and `--sentence`. */
export function selectSources(sources: SourceSentence[], args: string[]): SourceSentence[] {
  const { level: levels, sentence: ids } = parseArgs({
    args,
    options: {
      level: { type: "string", multiple: true },
      sentence: { type: "string", multiple: true },
    },
  }).values;
  const selected = sources.filter(
    ({ id, level }) => (levels?.includes(String(level)) ?? true) && (ids?.includes(id) ?? true),
  );
  if (selected.length === 0) throw new Error(`No sentence matches "${args.join(" ")}"`);
  return selected;
}
