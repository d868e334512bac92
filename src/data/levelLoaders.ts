/* eslint-disable @typescript-eslint/no-require-imports -- require() defers each level until its first use. */
import type { Accent, ClipSpeed, Level, LevelContent } from "@/domain/content";

type ClipAssetsBySentenceId = Record<string, () => Record<Accent, Record<ClipSpeed, number>>>;

export const CONTENT_LOADERS: Record<Level, () => LevelContent> = {
  1: () => require("./generated/level1.json"),
  2: () => require("./generated/level2.json"),
  3: () => require("./generated/level3.json"),
  4: () => require("./generated/level4.json"),
  5: () => require("./generated/level5.json"),
  6: () => require("./generated/level6.json"),
};

export const CLIP_ASSET_LOADERS: Record<Level, () => ClipAssetsBySentenceId> = {
  1: () => require("./generated/level1Clips").CLIP_ASSETS,
  2: () => require("./generated/level2Clips").CLIP_ASSETS,
  3: () => require("./generated/level3Clips").CLIP_ASSETS,
  4: () => require("./generated/level4Clips").CLIP_ASSETS,
  5: () => require("./generated/level5Clips").CLIP_ASSETS,
  6: () => require("./generated/level6Clips").CLIP_ASSETS,
};
