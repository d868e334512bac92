const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");

const TEST_FILES = ["**/__tests__/**", "e2e/**"];

/** The directories of src/ that each layer may import, besides itself. */
const ALLOWED_IMPORTS_BY_LAYER = {
  analysis: [],
  domain: ["analysis"],
  theme: ["domain"],
  i18n: ["domain"],
  data: ["domain", "analysis"],
  storage: ["domain", "analysis"],
  services: ["domain", "analysis"],
  hooks: ["services", "storage", "data", "domain", "analysis", "i18n", "theme"],
};

const layerZones = Object.entries(ALLOWED_IMPORTS_BY_LAYER).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: "./src",
  except: [layer, ...allowedLayers].map((directory) => `./${directory}`),
}));

module.exports = defineConfig([
  globalIgnores(["artifacts/", "**/dist/", "**/.expo/", "android/", "ios/"]),
  expoConfig,
  prettierConfig,
  {
    settings: { "import/resolver": { typescript: true }, "import/internal-regex": "^@/" },
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector:
            ":matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=' ']",
          message:
            "React Native rejects a string outside <Text>, although the browser ignores a space.",
        },
      ],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            { target: ["./src", "./index.ts"], from: ["./dev", "./scripts", "./e2e"] },
            {
              target: "./scripts",
              from: "./src",
              except: ["./analysis", "./domain", "./data/generated", "./i18n/locales"],
            },
          ],
        },
      ],
    },
  },
  {
    files: ["src/{analysis,domain}/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react", "react-*", "expo*", "@expo/*"] }],
    },
  },
  {
    files: ["*.js", "dev/*.js", "plugins/**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
]);
