// Runs Expo's command line without its servers: nothing here needs an account or a network.
import { spawn } from "node:child_process"
import { createRequire } from "node:module"

const cli = createRequire(import.meta.url).resolve("expo/bin/cli")
const env = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_TYPESCRIPT_SETUP: "1", ...process.env }
const expo = spawn(process.execPath, [cli, ...process.argv.slice(2)], { stdio: "inherit", env })

for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => expo.kill(signal))
expo.on("exit", (code) => process.exit(code ?? 1))
