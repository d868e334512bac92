const COMPONENT_TEST_PATTERN = "**/__tests__/**/*.test.tsx";
const UNIT_TEST_PATTERN = "**/__tests__/**/*.test.ts";

/** Packages that ship ES modules only, which Babel must transform. */
const ES_MODULE_PACKAGES = ["uuid", "d3-shape", "d3-path", "cmu-pronouncing-dictionary"];

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [nodeModulesPattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["src", "dev", "scripts", "plugins"],
    testMatch,
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["<rootDir>/jest.setup.js"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      nodeModulesPattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject("ios", [UNIT_TEST_PATTERN, COMPONENT_TEST_PATTERN]),
    createProject("android", [COMPONENT_TEST_PATTERN]),
  ],
};
