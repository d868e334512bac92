/** Reports pocketsphinx's word error rate on the clips. See docs/content.md. */
import createLimit from "p-limit";

import type { ClipVariant } from "./content/clipVariants";
import { CLIP_VARIANTS, getClipPath } from "./content/clipVariants";
import { JOB_COUNT, selectSources } from "./content/commandLine";
import { parseMarkup } from "./content/markup";
import { sumValues } from "./content/series";
import type { SourceSentence } from "./content/sources";
import { readAllSourceSentences } from "./content/sources";
import { recognizeFiles } from "./content/speechRecognizer";
import { countWordErrors } from "./content/wordErrors";
import { runCommand } from "./runCommand";

const LISTED_CLIP_COUNT = 30;

async function reportVariant(sources: SourceSentence[], variant: ClipVariant): Promise<void> {
  const hypotheses = await recognizeFiles(sources.map((source) => getClipPath(source, variant)));
  const results = sources.map(({ id, markup }, index) => {
    const expected = parseMarkup(markup).tokens.map((token) => token.spelling);
    const actual = hypotheses[index];
    return { id, expected, actual, errorCount: countWordErrors(expected, actual) };
  });

  const errorCount = sumValues(results.map((result) => result.errorCount));
  const wordCount = sumValues(results.map((result) => result.expected.length));
  const percentage = ((100 * errorCount) / wordCount).toFixed(1);
  console.log(`${variant.accent} ${variant.speed}: ${percentage}% (${errorCount}/${wordCount})`);

  results.sort(
    (first, second) =>
      second.errorCount / second.expected.length - first.errorCount / first.expected.length,
  );
  for (const { id, expected, actual } of results.slice(0, LISTED_CLIP_COUNT)) {
    console.log(`  ${id} ${expected.join(" ")} -> ${actual.join(" ")}`);
  }
}

async function main(): Promise<void> {
  const sources = selectSources(readAllSourceSentences(), process.argv.slice(2));
  const limit = createLimit(JOB_COUNT);
  await Promise.all(CLIP_VARIANTS.map((variant) => limit(reportVariant, sources, variant)));
}

runCommand(main);
