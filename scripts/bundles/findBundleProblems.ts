import path from "node:path";

export const EXPECTED_CLIP_COUNT = 2400;

export const EXPECTED_FONT_NAMES = [
  "MaterialCommunityIcons",
  "Nunito_600SemiBold",
  "Nunito_700Bold",
  "Nunito_800ExtraBold",
  "Nunito_900Black",
];

export interface BundleContents {
  /** The bundled source files as the source map names them: "/" is the repository root. */
  modulePaths: string[];
  /** The asset files that the export wrote, under the names that the platform uses. */
  assetPaths: string[];
}

/** Android flattens an asset's path into one lowercase name that ends with the file's name. */
function hasFontName(assetPath: string, fontName: string): boolean {
  return path.parse(assetPath).name.toLowerCase().endsWith(fontName.toLowerCase());
}

/** Returns one message for each way in which a production bundle is wrong. */
export function findBundleProblems({ modulePaths, assetPaths }: BundleContents): string[] {
  const problems: string[] = [];

  // Guards the check for dev/ below, which any other path format would pass unnoticed.
  if (!modulePaths.includes("/index.ts")) problems.push("The source map does not name /index.ts");

  const requiredClipCount = modulePaths.filter((name) => name.endsWith(".mp3")).length;
  const exportedClipCount = assetPaths.filter((name) => name.endsWith(".mp3")).length;
  if (requiredClipCount !== EXPECTED_CLIP_COUNT) {
    problems.push(`The code requires ${requiredClipCount} clips, expected ${EXPECTED_CLIP_COUNT}`);
  }
  if (exportedClipCount !== requiredClipCount) {
    problems.push(
      `${requiredClipCount} clips were exported as ${exportedClipCount} files: resource names collide`,
    );
  }

  const fontPaths = assetPaths.filter((name) => /\.[ot]tf$/.test(name));
  const missingFontNames = EXPECTED_FONT_NAMES.filter(
    (fontName) => !fontPaths.some((fontPath) => hasFontName(fontPath, fontName)),
  );
  const unusedFontPaths = fontPaths.filter(
    (fontPath) => !EXPECTED_FONT_NAMES.some((fontName) => hasFontName(fontPath, fontName)),
  );
  const devModulePaths = modulePaths.filter((name) => name.startsWith("/dev/"));

  return [
    ...problems,
    ...missingFontNames.map((name) => `Missing font: ${name}`),
    ...unusedFontPaths.map((name) => `Unused font: ${name}`),
    ...devModulePaths.map((name) => `Module from dev/: ${name}`),
  ];
}
