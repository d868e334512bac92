import { analyzeSamples } from "@/analysis/captureAnalyzer";
import type { Sentence } from "@/domain/content";
import { ACCENTS } from "@/domain/content";

import { checkClip, checkSentence } from "./clipChecks";
import { getClipPath } from "./clipVariants";
import { parseMarkup } from "./markup";
import { writeMp3Files } from "./mp3Encoder";
import type { Engine } from "./picoEngine";
import { checkPronunciation } from "./pronunciationCheck";
import { buildSentenceRecord } from "./sentenceRecord";
import { sumValues } from "./series";
import type { Pronunciations, SourceSentence } from "./sources";
import { findListedSymbols } from "./sources";
import { synthesizeSentence } from "./synthesizeSentence";
import { readAudioFile } from "../audio/readAudioFile";

export interface GeneratorContext {
  engine: Engine;
  pronunciations: Pronunciations;
  temporaryDirectory: string;
}

export interface GeneratedSentence {
  sentence: Sentence;
  /** One description per failed check. */
  failures: string[];
}

/** Writes a sentence's four clips, then measures and checks them as decoded from their files. */
export async function generateSentence(
  source: SourceSentence,
  { engine, pronunciations, temporaryDirectory }: GeneratorContext,
): Promise<GeneratedSentence> {
  const markup = parseMarkup(source.markup);
  const synthesis = await synthesizeSentence(engine, source, markup, pronunciations);
  const files = synthesis.clips.map((clip) => ({ ...clip, filePath: getClipPath(source, clip) }));
  await writeMp3Files(files, temporaryDirectory);

  const clips = await Promise.all(
    files.map(async ({ accent, speed, filePath }) => ({
      accent,
      speed,
      analysis: analyzeSamples(await readAudioFile(filePath)),
    })),
  );
  const [usNormalClip] = clips;
  const sentence = buildSentenceRecord(source, markup, {
    tokenTimes: synthesis.tokenTimes,
    syllableCount: sumValues(synthesis.tokensByAccent.us.map((token) => token.syllableCount)),
    analysis: usNormalClip.analysis,
  });

  // A listed pronunciation has been reviewed, and may depart from the American dictionary.
  const pronunciationFailures = ACCENTS.flatMap((accent) => {
    const listedSymbols = findListedSymbols(pronunciations, markup, accent);
    return synthesis.tokensByAccent[accent]
      .filter((_, index) => listedSymbols[index] === null)
      .flatMap(({ spelling, symbols }) => checkPronunciation(spelling, accent, symbols) ?? []);
  });
  const clipFailures = clips.flatMap(({ accent, speed, analysis }) =>
    checkClip(analysis, sentence, speed).map((failure) => `${accent} ${speed}: ${failure}`),
  );
  return {
    sentence,
    failures: [...pronunciationFailures, ...checkSentence(sentence), ...clipFailures],
  };
}
