import { readFileSync, statSync } from "node:fs";

import { LEVELS } from "@/domain/content";

import { computeChecksum } from "../checksums";
import { CLIP_VARIANTS, getClipPath } from "../clipVariants";
import { buildLessons } from "../lessons";
import { formatClipAssets, listClipPaths, readChecksums, readLevelContent } from "../outputFiles";
import { sumValues } from "../series";
import { readAllSourceSentences, readPronunciations, readSourceLessons } from "../sources";

const MAX_AUDIO_BYTES = 45_000_000;

const sources = readAllSourceSentences();
const pronunciations = readPronunciations();
const checksums = readChecksums();

it("has clips that passed the generator's checks for the current source of every sentence", () => {
  const outdated = sources.filter(
    (source) => computeChecksum(source, pronunciations) !== checksums[source.id],
  );

  expect(outdated.map((source) => source.id)).toEqual([]);
});

it("changes a sentence's checksum when only an accent mark changes", () => {
  const [source] = sources;
  const edited = { ...source, markup: source.markup.replace("^", "") };

  expect(computeChecksum(edited, pronunciations)).not.toBe(checksums[source.id]);
});

it.each(LEVELS)("has the current lessons of level %i", (level) => {
  expect(readLevelContent(level).lessons).toEqual(buildLessons(level, readSourceLessons(level)));
});

it.each(LEVELS)("has the current require map of level %i", (level) => {
  const requireMap = readFileSync(`src/data/generated/level${level}Clips.ts`, "utf8");

  expect(requireMap).toBe(formatClipAssets(readLevelContent(level).sentences));
});

it("has four clips for each sentence and no others", () => {
  const expectedPaths = sources.flatMap((source) =>
    CLIP_VARIANTS.map((variant) => getClipPath(source, variant)),
  );

  expect(listClipPaths().sort()).toEqual(expectedPaths.sort());
});

it("keeps the clips within 45 MB", () => {
  const byteCount = sumValues(listClipPaths().map((path) => statSync(path).size));

  expect(byteCount).toBeLessThanOrEqual(MAX_AUDIO_BYTES);
});

it("has clip paths that stay distinct as Android resource names", () => {
  const paths = listClipPaths();
  const names = paths.map((path) => path.toLowerCase().replace(/[^a-z0-9_]/g, ""));

  expect(new Set(names).size).toBe(paths.length);
});
