const { chromium } = require("@playwright/test")
const { existsSync } = require("node:fs")
const { delimiter, join } = require("node:path")

const COMMANDS = ["chromium", "chromium-browser", "google-chrome"]

/** The CHROMIUM setting, else a browser on PATH, else Playwright's own. */
const findChromium = () => {
  const onPath = (process.env.PATH ?? "").split(delimiter).flatMap((folder) => COMMANDS.map((command) => join(folder, command)))
  return process.env.CHROMIUM ?? [...onPath, chromium.executablePath()].find(existsSync)
}

const launchOptions = () => ({
  executablePath: findChromium(),
  args: ["--use-fake-device-for-media-stream", "--disable-background-networking", "--disable-component-update", "--disable-quic"],
})

module.exports = { findChromium, launchOptions }
