/**
 * Writes the data of the Licences page: the notices of the bundled assets, and of every package
 * that has a module in the iOS or Android production bundle. Run it after a dependency changes.
 */
import { writeFileSync } from "node:fs";

import type { LicenceCatalogue } from "@/domain/licence";

import { exportBundle, PLATFORMS } from "./bundles/exportBundle";
import { listPackageDirectories, readAssetLicences, readPackageLicences } from "./licences/notices";

const OUTPUT_PATH = "src/data/licences.json";

const packageDirectories = listPackageDirectories(
  PLATFORMS.flatMap((platform) => exportBundle(platform).modulePaths),
);
const catalogue: LicenceCatalogue = {
  assets: readAssetLicences(),
  libraries: readPackageLicences(packageDirectories),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(catalogue, null, 2)}\n`);
console.log(`Wrote the notices of ${catalogue.libraries.length} packages to ${OUTPUT_PATH}`);
