/** Turns the sentences in content/ into clips and level data. See docs/content.md. */
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import createLimit from "p-limit";

import type { Level, Sentence } from "@/domain/content";

import { computeChecksum } from "./content/checksums";
import { JOB_COUNT, selectSources } from "./content/commandLine";
import type { GeneratorContext } from "./content/generateSentence";
import { generateSentence } from "./content/generateSentence";
import { buildLessons } from "./content/lessons";
import {
  readChecksums,
  readLevelContent,
  removeStaleClips,
  writeChecksums,
  writeLevelFiles,
  writeSampleTexts,
} from "./content/outputFiles";
import { compileEngine } from "./content/picoEngine";
import type { SourceSentence } from "./content/sources";
import {
  readAllSourceSentences,
  readPronunciations,
  readSourceLessons,
  readSourceSentences,
} from "./content/sources";
import { runCommand } from "./runCommand";

interface Outcome {
  source: SourceSentence;
  /** Null when the sentence could not be synthesized. */
  sentence: Sentence | null;
  failures: string[];
}

async function tryGenerateSentence(
  source: SourceSentence,
  context: GeneratorContext,
): Promise<Outcome> {
  try {
    return { source, ...(await generateSentence(source, context)) };
  } catch (error) {
    return { source, sentence: null, failures: [String(error)] };
  }
}

async function generateSentences(sources: SourceSentence[]): Promise<Outcome[]> {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), "pitchlark-content-"));
  try {
    const engine = await compileEngine(temporaryDirectory);
    const context = { engine, pronunciations: readPronunciations(), temporaryDirectory };
    const limit = createLimit(JOB_COUNT);
    return await Promise.all(sources.map((source) => limit(tryGenerateSentence, source, context)));
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

/** Rewrites a level's files. A sentence without a new record keeps its existing one. */
function updateLevel(level: Level, outcomes: Outcome[]): void {
  const records = [
    ...readLevelContent(level).sentences,
    ...outcomes.flatMap((outcome) => outcome.sentence ?? []),
  ];
  const recordsById = new Map(records.map((sentence) => [sentence.id, sentence]));
  writeLevelFiles(level, {
    sentences: readSourceSentences(level).flatMap(({ id }) => recordsById.get(id) ?? []),
    lessons: buildLessons(level, readSourceLessons(level)),
  });
}

/** A sentence that failed gets no checksum, so the tests fail until it is fixed. */
function updateChecksums(sources: SourceSentence[], outcomes: Outcome[]): void {
  const pronunciations = readPronunciations();
  const checksums = new Map(Object.entries(readChecksums()));
  for (const { source, failures } of outcomes) {
    if (failures.length > 0) checksums.delete(source.id);
    else checksums.set(source.id, computeChecksum(source, pronunciations));
  }
  writeChecksums(Object.fromEntries(sources.map(({ id }) => [id, checksums.get(id)])));
}

async function main(): Promise<void> {
  const sources = readAllSourceSentences();
  const outcomes = await generateSentences(selectSources(sources, process.argv.slice(2)));

  for (const level of new Set(outcomes.map(({ source }) => source.level))) {
    updateLevel(level, outcomes);
  }
  updateChecksums(sources, outcomes);
  writeSampleTexts();
  removeStaleClips(sources);

  const failed = outcomes.filter(({ failures }) => failures.length > 0);
  for (const { source, failures } of failed) {
    console.error([`${source.id} ${source.markup}`, ...failures].join("\n  "));
  }
  console.log(`${outcomes.length - failed.length} of ${outcomes.length} sentences passed`);
  if (failed.length > 0) process.exitCode = 1;
}

runCommand(main);
