// The scaler is a stand-in, so these show which calls are made, and not that a phone takes them.
import { Directory, File, Paths } from "expo-file-system"
import { Image } from "expo-image"
import { ImageManipulator } from "expo-image-manipulator"
import { photoIntake } from "@/files/photoIntake"
import { inventBibImage } from "@testing/bibImages"

jest.mock("expo-image", () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }))
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}))

const JPEG = inventBibImage().photo.image.bytes
const PNG = inventBibImage({ isTraced: true }).photo.image.bytes
const EXIF = [0xff, 0xe1, 0, 8, ...Buffer.from("Exif\0\0")]

const fileWith = (bytes, ...path) => {
  const file = new File(...path)
  file.create({ intermediates: true, overwrite: true })
  file.write(bytes)
  return file
}

const scaler = { release: jest.fn(), rotate: jest.fn(), written: null }
const leftInCache = () => new Directory(Paths.cache, "ImageManipulator").list()

beforeEach(() => {
  jest.clearAllMocks()
  let size = { width: 6000, height: 8000 }
  const { release, rotate } = scaler
  scaler.written = Uint8Array.from([...JPEG.slice(0, 2), ...EXIF, ...JPEG.slice(2)])
  const saveAsync = async ({ format }) => ({
    ...size,
    uri: fileWith(format === "png" ? PNG : scaler.written, Paths.cache, "ImageManipulator", `new.${format}`).uri,
  })
  const context = {
    release,
    rotate,
    resize: (wanted) => (size = wanted) && context,
    renderAsync: async () => ({ ...size, release, saveAsync }),
  }
  Image.loadAsync.mockResolvedValue({ release })
  ImageManipulator.manipulate.mockReturnValue(context)
})

test("a photo comes in two sizes without metadata, and leaves nothing in memory or in the cache", async () => {
  const { full, preview } = await photoIntake.prepare({ uri: fileWith(JPEG, Paths.cache, "Camera", "shot").uri, quarterTurns: 3 })
  expect([full, preview]).toEqual([
    { width: 3072, height: 4096, extension: "jpg", bytes: JPEG },
    { width: 1500, height: 2000, extension: "jpg", bytes: JPEG },
  ])
  expect(scaler.rotate.mock.calls).toEqual([[270]])
  expect(scaler.release).toHaveBeenCalledTimes(5)
  expect([leftInCache(), Image.clearDiskCache.mock.calls.length]).toEqual([[], 1])
})

test("a PNG named .jpg stays a PNG", async () => {
  expect((await photoIntake.prepare({ uri: fileWith(PNG, Paths.cache, "named.jpg").uri })).full.extension).toBe("png")
})

test("a file that the system wrote only in part is a full disk", async () => {
  scaler.written = JPEG.slice(0, 1000)
  await expect(photoIntake.prepare({ uri: fileWith(JPEG, Paths.cache, "a.jpg").uri })).rejects.toThrow("Not enough space")
  expect(leftInCache()).toEqual([])
})

test("the app's copies are removed, and never a file outside its cache", () => {
  const [copy, stale] = ["ImagePicker", "Camera"].map((folder) => fileWith(JPEG, Paths.cache, folder, "with-gps.jpg"))
  const theirs = fileWith(JPEG, Paths.document, "own.jpg")
  for (const { uri } of [copy, theirs]) photoIntake.release({ uri })
  expect([copy.exists, stale.exists, theirs.exists]).toEqual([false, true, true])
  photoIntake.clear()
  expect([stale.exists, theirs.exists]).toEqual([false, true])
})
