import { getOrientationAsync, Orientation } from "expo-screen-orientation"
import { Platform } from "react-native"
import { takeUprightPhoto } from "@/components/capture/takeUprightPhoto"
import { takeUprightPhoto as takeInBrowser } from "@/components/capture/takeUprightPhoto.web"

jest.mock("expo-screen-orientation", () => ({ ...jest.requireActual("expo-screen-orientation"), getOrientationAsync: jest.fn() }))

test.each([
  ["ios", "LANDSCAPE_RIGHT", "upright", 6, 3],
  ["ios", "LANDSCAPE_LEFT", "upright", 6, 1],
  ["ios", "LANDSCAPE_RIGHT", "on that side", 1, 0],
  ["ios", "LANDSCAPE_LEFT", "on the other side", 1, 2],
  ["ios", "PORTRAIT_UP", "on its side, behind a rotation lock", 3, 0],
  ["android", "LANDSCAPE_LEFT", "upright", 6, 0],
])("on %s with the screen at %s and a camera that counts as %s", async (system, screen, _, tag, quarterTurns) => {
  const platform = jest.replaceProperty(Platform, "OS", system)
  getOrientationAsync.mockResolvedValue(Orientation[screen])
  const camera = { takePictureAsync: async ({ exif }) => ({ uri: "shot", exif: exif ? { Orientation: tag } : undefined }) }
  expect(await takeUprightPhoto(camera)).toEqual({ uri: "shot", quarterTurns })
  platform.restore()
})

test("in a browser, a shot before the first picture waits for it, and any other failure is reported", async () => {
  const takePictureAsync = jest
    .fn()
    .mockRejectedValueOnce(Object.assign(new Error("No data yet"), { code: "ERR_CAMERA_NOT_READY" }))
    .mockResolvedValueOnce({ uri: "shot" })
    .mockRejectedValueOnce(new Error("Unplugged"))
  expect(await takeInBrowser({ takePictureAsync })).toEqual({ uri: "shot" })
  await expect(takeInBrowser({ takePictureAsync })).rejects.toThrow("Unplugged")
})
