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

const PHONE_TESTS = ["components", "hooks", "files"].map((folder) => `<rootDir>/src/${folder}/`)

const shared = {
  testEnvironment: "<rootDir>/testing/environment.js",
  testMatch: ["**/__tests__/*.test.*"],
  // Looking a global up through the sandbox is slow, and the imaging code does it in its inner loops.
  sandboxInjectedGlobals: ["Math", "Float32Array", "Uint8Array"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@testing/(.*)$": "<rootDir>/testing/$1",
    "^@training/(.*)$": "<rootDir>/training/$1",
    "^@shopify/react-native-skia$": "<rootDir>/testing/skia.js",
  },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join("|")})`],
}

module.exports = {
  testTimeout: 180_000,
  maxWorkers: "100%",
  projects: [
    {
      ...shared,
      displayName: "phone",
      preset: "jest-expo",
      roots: PHONE_TESTS,
      resolver: "react-native-worklets/jest/resolver.js",
      setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/testing/setup.js"],
      // image-meta ships only as .mjs, which the preset leaves alone.
      transform: { "\\.mjs$": "babel-jest" },
    },
    // These need no React Native, which takes a second to set up for each file.
    {
      ...shared,
      displayName: "logic",
      roots: ["<rootDir>/src", "<rootDir>/plugins"],
      testPathIgnorePatterns: PHONE_TESTS,
      setupFiles: ["<rootDir>/testing/setup.js"],
      transform: { "\\.(m?js|tsx?)$": "babel-jest" },
    },
  ],
}
