import { execFileSync } from "node:child_process";
import { mkdirSync, readdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

import type { BundleContents } from "./findBundleProblems";

export const PLATFORMS = ["ios", "android"];

const REPOSITORY_ROOT = path.join(__dirname, "../..");

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Bundles the production entry with `export:embed`, the command that a release build runs. */
export function exportBundle(platform: string): BundleContents {
  const outputDirectory = path.join(REPOSITORY_ROOT, "artifacts/bundles", platform);
  const sourceMapPath = path.join(outputDirectory, "index.js.map");
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "export:embed",
      `--platform=${platform}`,
      "--dev=false",
      "--entry-file=index.ts",
      `--bundle-output=${path.join(outputDirectory, "index.js")}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
    ],
    { cwd: REPOSITORY_ROOT, stdio: "inherit" },
  );

  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, "utf8")));
  return {
    modulePaths: sources,
    assetPaths: readdirSync(outputDirectory, { recursive: true, encoding: "utf8" }),
  };
}
