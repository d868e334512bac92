import { listPackageDirectories, readPackageLicences, unwrapParagraphs } from "../notices";

describe("listPackageDirectories", () => {
  it.each([
    ["/node_modules/zod/v4/core/index.js", "node_modules/zod"],
    ["/node_modules/@babel/runtime/helpers/extends.js", "node_modules/@babel/runtime"],
    [
      "/node_modules/metro/node_modules/metro-runtime/src/a.js",
      "node_modules/metro/node_modules/metro-runtime",
    ],
  ])("finds the package of %s", (modulePath, expectedDirectory) => {
    expect(listPackageDirectories([modulePath])).toEqual([expectedDirectory]);
  });

  it("ignores the app's own modules", () => {
    expect(listPackageDirectories(["/src/App.tsx", "__prelude__"])).toEqual([]);
  });
});

it("puts each hard-wrapped paragraph on one line", () => {
  expect(unwrapParagraphs("Title\n-----\n\nFirst line\n  second line.\n")).toBe(
    "Title\nFirst line second line.",
  );
});

describe("readPackageLicences", () => {
  it("keeps the copyright line of a licence file", () => {
    const [licence] = readPackageLicences(["node_modules/zod"]);

    expect(licence.notice).toMatch(/^Copyright .* Colin McDonnell$/m);
  });

  it("credits the author of a package that has no licence file", () => {
    const [licence] = readPackageLicences(["node_modules/react-native-audio-api"]);

    expect(licence.notice).toMatch(/^Copyright \(c\) Software Mansion/m);
  });
});
