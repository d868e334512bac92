/**
 * Writes the data of the Licences page: the notices of the bundled assets, and of every package
 * that has a module in the iOS or Android production bundle. Run it after a dependency changes.
 */
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { z } from "zod";

import type { LicenceCatalogue } from "@/domain/licence";

import { listPackageDirectories, readAssetLicences, readPackageLicences } from "./licences/notices";

const OUTPUT_PATH = "src/data/licences.json";
const PLATFORMS = ["ios", "android"];

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function listBundledModulePaths(platform: string): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "pitchlark-licences-"));
  const sourceMapPath = path.join(outputDirectory, "bundle.map");
  try {
    execFileSync(
      "npx",
      [
        "expo",
        "export:embed",
        "--platform",
        platform,
        "--dev",
        "false",
        "--minify",
        "false",
        "--bundle-output",
        path.join(outputDirectory, "bundle.js"),
        "--sourcemap-output",
        sourceMapPath,
      ],
      { stdio: "inherit" },
    );
    return sourceMapSchema.parse(JSON.parse(readFileSync(sourceMapPath, "utf8"))).sources;
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

const packageDirectories = listPackageDirectories(PLATFORMS.flatMap(listBundledModulePaths));
const catalogue: LicenceCatalogue = {
  assets: readAssetLicences(),
  libraries: readPackageLicences(packageDirectories),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(catalogue, null, 2)}\n`);
console.log(`Wrote the notices of ${catalogue.libraries.length} packages to ${OUTPUT_PATH}`);
