const UNTRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@shopify",
  "@gorhom",
  "gifted-charts-core",
  "image-meta",
  "immer",
  "@reduxjs",
  "react-redux",
]

module.exports = {
  preset: "jest-expo",
  testEnvironment: "<rootDir>/testing/environment.js",
  resolver: "react-native-worklets/jest/resolver.js",
  roots: ["<rootDir>/src", "<rootDir>/plugins"],
  testMatch: ["**/__tests__/*.test.*"],
  testTimeout: 180_000,
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/testing/setup.js"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@testing/(.*)$": "<rootDir>/testing/$1",
    "^@training/(.*)$": "<rootDir>/training/$1",
    "^@shopify/react-native-skia$": "<rootDir>/testing/skia.js",
  },
  // image-meta ships only as .mjs, which the preset leaves alone.
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join("|")})`],
}
