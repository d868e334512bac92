import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";

import { ACCENTS } from "@/domain/content";

import { CLIP_VARIANTS, getClipPath } from "./clipVariants";
import { parseMarkup } from "./markup";
import type { Pronunciations, SourceSentence } from "./sources";
import { findListedSymbols } from "./sources";

const CHECKSUM_LENGTH = 16;

/** Hashes a sentence's source, its listed pronunciations and the bytes of its four clips. */
export function computeChecksum(source: SourceSentence, pronunciations: Pronunciations): string {
  const markup = parseMarkup(source.markup);
  const listedSymbols = ACCENTS.map((accent) => findListedSymbols(pronunciations, markup, accent));
  const hash = createHash("sha256").update(JSON.stringify([source, listedSymbols]));
  for (const variant of CLIP_VARIANTS) hash.update(readFileSync(getClipPath(source, variant)));
  return hash.digest("hex").slice(0, CHECKSUM_LENGTH);
}
