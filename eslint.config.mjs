import expoConfig from "eslint-config-expo/flat.js"
import { defineConfig } from "eslint/config"
import globals from "globals"

// A folder may import only from the folders after it.
const LAYERS = ["app", "components", "hooks", "store", "reducers", "services", "database", "files", "imaging", "backup", "utils"]
const folder = (layer) => `./src/${layer}`
const upwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: folder(layer),
  from: LAYERS.slice(0, index + 1).map(folder),
}))
const storageInViews = { target: ["app", "components"].map(folder), from: ["services", "database", "files"].map(folder) }

const MISSING_ON_HERMES = "Hermes, the phones' JavaScript engine, lacks this."
const missingMethods = ["toSorted", "groupBy", "fromAsync", "formatToParts", "formatRange", "isWellFormed", "toWellFormed"]
const missingIntl = ["Segmenter", "PluralRules", "RelativeTimeFormat", "ListFormat", "DisplayNames", "Locale", "DurationFormat"]
const missingGlobals = [
  "WebAssembly",
  "crypto",
  "Buffer",
  "document",
  "localStorage",
  "SharedArrayBuffer",
  "FinalizationRegistry",
]

export default defineConfig([
  { ignores: ["dist", ".cache", ".expo", "android", "ios", "test-results"] },
  expoConfig,
  {
    rules: {
      eqeqeq: "error",
      "prefer-const": "error",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: ["**/__tests__/**"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: [...upwardImports, storageInViews] }],
      "no-console": ["error", { allow: ["warn", "error"] }],
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]", message: "Take colours from the theme." },
      ],
    },
  },
  { files: ["src/theme.ts"], rules: { "no-restricted-syntax": "off" } },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: ["**/__tests__/**", "**/*.web.{ts,tsx}"],
    rules: {
      "no-restricted-globals": ["error", ...missingGlobals.map((name) => ({ name, message: MISSING_ON_HERMES }))],
      "no-restricted-properties": [
        "error",
        ...missingMethods.map((property) => ({ property, message: MISSING_ON_HERMES })),
        ...missingIntl.map((property) => ({ object: "Intl", property, message: MISSING_ON_HERMES })),
      ],
    },
  },
  {
    files: ["**/__tests__/**", "{testing,training,e2e,bench,scripts,plugins}/**", "*.config.*"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
])
