const { execFileSync } = require("node:child_process")
const { cpSync, mkdirSync, readFileSync, rmSync, symlinkSync } = require("node:fs")
const { join, resolve } = require("node:path")

const PROJECT = resolve(".cache/prebuild")
const generated = (path) => readFileSync(join(PROJECT, path), "utf8")

// The Android and iOS projects exactly as a phone build gets them.
beforeAll(() => {
  rmSync(PROJECT, { recursive: true, force: true })
  mkdirSync(PROJECT, { recursive: true })
  for (const part of ["app.json", "package.json", "assets", "plugins/withLaunchSteps.js"])
    cpSync(part, join(PROJECT, part), { recursive: true })
  symlinkSync(resolve("node_modules"), join(PROJECT, "node_modules"), "junction")
  execFileSync(process.execPath, ["scripts/expo.mjs", "prebuild", PROJECT, "--no-install", "--platform", "all"], {
    env: { ...process.env, CI: "1", EXPO_NO_GIT_STATUS: "1" },
  })
}, 300_000)

afterAll(() => rmSync(PROJECT, { recursive: true, force: true }))

test("Android backs up nothing, and asks for no microphone, overlay or storage", () => {
  const manifest = generated("android/app/src/main/AndroidManifest.xml")
  const permissions = [...manifest.matchAll(/<uses-permission android:name="android.permission.(\w+)"([^>]*)>/g)]
  const named = (isRemoved) =>
    permissions
      .filter(([, , rest]) => rest.includes('tools:node="remove"') === isRemoved)
      .map(([, name]) => name)
      .sort()

  expect(manifest).toContain('android:allowBackup="false"')
  expect(named(false)).toEqual(["CAMERA", "INTERNET", "VIBRATE"])
  expect(named(true)).toEqual(["READ_EXTERNAL_STORAGE", "RECORD_AUDIO", "SYSTEM_ALERT_WINDOW", "WRITE_EXTERNAL_STORAGE"])
})

test("iOS keeps the documents out of iCloud, and asks only for the camera and photos", () => {
  const settings = generated("ios/BibWall/Info.plist")
  expect(generated("ios/BibWall/AppDelegate.swift")).toMatch(
    /documentDirectory[^]*isExcludedFromBackup = true[^]*setResourceValues/,
  )
  expect(settings.match(/\w+UsageDescription/g).sort()).toEqual([
    "NSCameraUsageDescription",
    "NSPhotoLibraryAddUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ])
  expect(settings).not.toContain("UIFileSharingEnabled")
})

test("iOS starts the app from a scene, without which iOS 27 stops it at launch", () => {
  expect(generated("ios/BibWall/Info.plist")).toMatch(/UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/)
  expect(generated("ios/BibWall/AppDelegate.swift")).toContain("ExpoReactNativeFactoryProvider")
  expect(generated("ios/BibWall/AppDelegate.swift")).not.toContain("UIWindow(frame:")
})

test("iOS reads the screen's orientation once there is a scene, through calls that the library has", () => {
  const registry = readFileSync("node_modules/expo-screen-orientation/ios/ScreenOrientationRegistry.swift", "utf8")
  expect(generated("ios/BibWall/AppDelegate.swift")).toMatch(
    /import ExpoScreenOrientation[^]*UIScene.didActivateNotification.*\n.*Registry.shared.updateCurrentScreenOrientation\(\)/,
  )
  expect(registry).toMatch(/public static let shared[^]*public func updateCurrentScreenOrientation\(\)/)
})

test.each(["android", "ios"])(
  "npm run %s makes the native project afresh, or a change to app.json would be ignored",
  (system) => {
    expect(JSON.parse(readFileSync("package.json", "utf8")).scripts[system]).toContain(
      `expo prebuild --clean --platform ${system} && expo run:${system}`,
    )
  },
)

test("Reanimated is new enough to keep a sheet's place behind Android's picker", () => {
  const { version } = require("react-native-reanimated/package.json")
  expect(version.localeCompare("4.5.3", "en", { numeric: true })).toBeGreaterThanOrEqual(0)
})

test("neither has a barcode scanner", () => {
  expect(generated("android/gradle.properties")).toContain("expo.camera.barcode-scanner-enabled=false")
  expect(JSON.parse(generated("ios/Podfile.properties.json"))["expo.camera.barcode-scanner-enabled"]).toBe("false")
  // The prebuilt Android library has the scanner in it whatever the setting says.
  expect(JSON.parse(generated("package.json")).expo.autolinking.buildFromSource).toContain("expo-camera")
})
