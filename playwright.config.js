const { defineConfig } = require("@playwright/test")
const { launchOptions } = require("./testing/chromium")

module.exports = defineConfig({
  testDir: "e2e",
  tsconfig: "tsconfig.json",
  fullyParallel: true,
  // A test waits for animations about as long as it computes.
  workers: "100%",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-US",
    timezoneId: "America/Los_Angeles",
    permissions: ["camera"],
    actionTimeout: 20_000,
    launchOptions: launchOptions(),
  },
})
