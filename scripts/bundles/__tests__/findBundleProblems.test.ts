import {
  EXPECTED_CLIP_COUNT,
  EXPECTED_FONT_NAMES,
  findBundleProblems,
} from "../findBundleProblems";

const clipPaths = Array.from({ length: EXPECTED_CLIP_COUNT }, (_, index) => `audio/${index}.mp3`);
const fontPaths = EXPECTED_FONT_NAMES.map((name) => `raw/fonts_${name.toLowerCase()}.ttf`);
const bundle = {
  modulePaths: ["/index.ts", "/node_modules/library/dev/index.js", ...clipPaths],
  assetPaths: [...clipPaths, ...fontPaths],
};

it("accepts a complete bundle", () => {
  expect(findBundleProblems(bundle)).toEqual([]);
});

it("reports a clip that the code does not require", () => {
  const modulePaths = bundle.modulePaths.slice(0, -1);

  const problems = findBundleProblems({ modulePaths, assetPaths: [...modulePaths, ...fontPaths] });

  expect(problems).toEqual(["The code requires 2399 clips, expected 2400"]);
});

it("reports clips that overwrite each other", () => {
  const problems = findBundleProblems({ ...bundle, assetPaths: bundle.assetPaths.slice(1) });

  expect(problems).toEqual([expect.stringContaining("resource names collide")]);
});

it("reports a missing font", () => {
  const problems = findBundleProblems({ ...bundle, assetPaths: bundle.assetPaths.slice(0, -1) });

  expect(problems).toEqual(["Missing font: Nunito_900Black"]);
});

it("reports an unused font", () => {
  const assetPaths = [...bundle.assetPaths, "Nunito_700Bold_Italic.ttf"];

  expect(findBundleProblems({ ...bundle, assetPaths })).toEqual([
    "Unused font: Nunito_700Bold_Italic.ttf",
  ]);
});

it("reports module paths in another format", () => {
  const modulePaths = bundle.modulePaths.map((name) => `../..${name}`);

  expect(findBundleProblems({ ...bundle, modulePaths })).toEqual([
    "The source map does not name /index.ts",
  ]);
});

it("reports a module from dev/", () => {
  const modulePaths = [...bundle.modulePaths, "/dev/billing.fake.ts"];

  expect(findBundleProblems({ ...bundle, modulePaths })).toEqual([
    "Module from dev/: /dev/billing.fake.ts",
  ]);
});
