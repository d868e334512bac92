import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

import type { Licence, LicenceCatalogue } from "@/domain/licence";

/** Installed files that hold the standard text of a licence. */
const APACHE_LICENCE_PATH = "node_modules/typescript/LICENSE.txt";
const REACT_NATIVE_LICENCE_PATH = "node_modules/react-native/LICENSE";
const NUNITO_LICENCE_PATH = "node_modules/@expo-google-fonts/nunito/LICENSE_FONT";

const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(?:.*node_modules\/)?(?:@[^/]+\/)?[^/]+/;
const NOTICE_FILE_PATTERN = /^(licen[cs]e|notice)(\.md|\.txt)?$/i;

/** These packages have no licence file, and carry React Native's notice in their source headers. */
const META_PACKAGE_PATTERN = /^(@react-native\/|metro-)/;

const manifestSchema = z.object({
  name: z.string(),
  license: z.string(),
  author: z
    .union([z.string(), z.object({ name: z.string() }).transform(({ name }) => name)])
    .optional(),
});
type Manifest = z.infer<typeof manifestSchema>;

/** Returns the distinct directories of the innermost packages that contain `modulePaths`. */
export function listPackageDirectories(modulePaths: string[]): string[] {
  return [
    ...new Set(
      modulePaths.flatMap((modulePath) => modulePath.match(PACKAGE_DIRECTORY_PATTERN) ?? []),
    ),
  ];
}

/** Puts each paragraph of hard-wrapped `text` on one line, and removes horizontal rules. */
export function unwrapParagraphs(text: string): string {
  return text
    .replace(/^[-=]{3,}\s*$/gm, "")
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter((paragraph) => paragraph !== "")
    .join("\n");
}

function readNotice(filePath: string): string {
  return unwrapParagraphs(readFileSync(filePath, "utf8"));
}

/** The notice of a package that declares its licence in package.json only. */
function composeNotice({ name, license, author }: Manifest): string {
  if (license !== "MIT") {
    throw new Error(`Package ${name} has no licence file, and its license is ${license}, not MIT`);
  }
  const reactNativeNotice = readNotice(REACT_NATIVE_LICENCE_PATH);
  if (META_PACKAGE_PATTERN.test(name)) return reactNativeNotice;
  return reactNativeNotice.replace(
    /^Copyright .*$/m,
    `Copyright (c) ${author ?? `The ${name} authors`}`,
  );
}

function readPackageLicence(directory: string): Licence {
  const manifest = manifestSchema.parse(
    JSON.parse(readFileSync(path.join(directory, "package.json"), "utf8")),
  );
  const notices = readdirSync(directory)
    .filter((fileName) => NOTICE_FILE_PATTERN.test(fileName))
    .map((fileName) => readNotice(path.join(directory, fileName)));
  return {
    name: manifest.name,
    licenceId: manifest.license,
    notice: notices.length > 0 ? notices.join("\n") : composeNotice(manifest),
  };
}

/** Returns one licence for each package name in `directories`, sorted by name. */
export function readPackageLicences(directories: string[]): Licence[] {
  const licenceByName = new Map(
    directories.map(readPackageLicence).map((licence) => [licence.name, licence]),
  );
  return [...licenceByName.values()].sort((first, second) =>
    first.name.localeCompare(second.name, "en"),
  );
}

export function readAssetLicences(): LicenceCatalogue["assets"] {
  const apacheNotice = readNotice(APACHE_LICENCE_PATH);
  return {
    voices: {
      name: "SVOX Pico, Android Open Source Project",
      licenceId: "Apache-2.0",
      notice: [
        "Copyright (C) 2008-2009 SVOX AG",
        "Copyright (C) 2009 The Android Open Source Project",
        apacheNotice,
      ].join("\n"),
    },
    font: { name: "Nunito", licenceId: "OFL-1.1", notice: readNotice(NUNITO_LICENCE_PATH) },
    icons: {
      name: "Material Design Icons",
      licenceId: "Apache-2.0",
      notice: ["Material Design Icons by Pictogrammers", apacheNotice].join("\n"),
    },
  };
}
