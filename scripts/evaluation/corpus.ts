import path from "node:path";

import { z } from "zod";

import { readAudioFile } from "../audio/readAudioFile";
import { readJsonFile } from "../content/sources";

const manifestEntrySchema = z.object({
  id: z.string(),
  file: z.string(),
  group: z.string(),
  condition: z.string(),
  speakerType: z.string().nullable(),
  expectedEnding: z.enum(["rising", "falling", "level", "none"]).nullable(),
  referenceLivelinessSemitones: z.number().nullable(),
  speechStartMs: z.number().nullable(),
  speechEndMs: z.number().nullable(),
  referencePitchFile: z.string().nullable(),
  referencePausesMs: z.array(z.object({ startMs: z.number(), endMs: z.number() })).default([]),
});

/** `f0Hz` is 0 for an unvoiced frame, and so is every frame past its end. */
const referencePitchSchema = z.object({
  hopMs: z.number(),
  firstFrameCenterMs: z.number(),
  f0Hz: z.array(z.number()),
});

export type CorpusClip = z.infer<typeof manifestEntrySchema> & {
  samples: Float32Array;
  referencePitch: z.infer<typeof referencePitchSchema> | null;
};

/** Yields each clip that `corpusDirectory`/manifest.json lists, with its audio and reference pitch. */
export async function* readCorpus(corpusDirectory: string): AsyncGenerator<CorpusClip> {
  const manifestPath = path.join(corpusDirectory, "manifest.json");
  for (const entry of readJsonFile(manifestPath, z.array(manifestEntrySchema).nonempty())) {
    const { file, referencePitchFile } = entry;
    yield {
      ...entry,
      samples: await readAudioFile(path.join(corpusDirectory, file)),
      referencePitch: referencePitchFile
        ? readJsonFile(path.join(corpusDirectory, referencePitchFile), referencePitchSchema)
        : null,
    };
  }
}
