import { mkdir, writeFile } from "node:fs/promises";
import { basename, dirname, join } from "node:path";

import { SAMPLE_RATE_HZ } from "@/analysis/constants";

import { runProgram } from "./runProgram";

const INPUT_OPTIONS = ["-f", "s16le", "-ar", String(SAMPLE_RATE_HZ), "-ac", "1"];

/** Variable bit rate, without the tags and version strings that would vary between machines. */
const OUTPUT_OPTIONS = [
  ...["-c:a", "libmp3lame", "-q:a", "4"],
  ...[
    "-id3v2_version",
    "0",
    "-map_metadata",
    "-1",
    "-fflags",
    "+bitexact",
    "-flags:a",
    "+bitexact",
  ],
];

/** Encodes all `files` in one ffmpeg run, because starting ffmpeg takes longer than one clip. */
export async function writeMp3Files(
  files: { filePath: string; samples: Int16Array }[],
  temporaryDirectory: string,
): Promise<void> {
  const inputArguments: string[] = [];
  const outputArguments: string[] = [];
  for (const [index, { filePath, samples }] of files.entries()) {
    const rawPath = join(temporaryDirectory, `${basename(filePath)}.raw`);
    await writeFile(rawPath, samples);
    await mkdir(dirname(filePath), { recursive: true });
    inputArguments.push(...INPUT_OPTIONS, "-i", rawPath);
    outputArguments.push("-map", String(index), ...OUTPUT_OPTIONS, filePath);
  }
  await runProgram("ffmpeg", ["-v", "error", "-y", ...inputArguments, ...outputArguments]);
}
