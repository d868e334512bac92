import { LEVELS, type Sentence } from "@/domain/content";

import { readLevelContent } from "../content/outputFiles";

/** Returns the bundled sentences of every level. */
export function readSentences(): Sentence[] {
  return LEVELS.flatMap((level) => readLevelContent(level).sentences);
}
