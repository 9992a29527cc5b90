// The scaler is a stand-in, so these show which calls are made, and not that a phone takes them.
import { Directory, File, Paths } from "expo-file-system"
import { Image } from "expo-image"
import { ImageManipulator } from "expo-image-manipulator"
import { photoIntake } from "@/files/photoIntake"
import { inventBibImage } from "@testing/bibImages"
import { SMALL_TIFF, webpWithOrientation } from "@testing/photoFormats"

jest.mock("expo-image", () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }))
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}))

const JPEG = inventBibImage().photo.image.bytes
const PNG = inventBibImage({ isTraced: true }).photo.image.bytes
const SMALL_WEBP = "UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA=="
const EXIF = [0xff, 0xe1, 0, 8, ...Buffer.from("Exif\0\0")]

const fileWith = (bytes, ...path) => {
  const file = new File(...path)
  file.create({ intermediates: true, overwrite: true })
  file.write(bytes)
  return file
}

const scaler = { release: jest.fn(), flip: jest.fn(), rotate: jest.fn(), written: null }
const leftInCache = () => new Directory(Paths.cache, "ImageManipulator").list()

beforeEach(() => {
  jest.clearAllMocks()
  let size = { width: 6000, height: 8000 }
  const { release, flip, rotate } = scaler
  scaler.written = Uint8Array.from([...JPEG.slice(0, 2), ...EXIF, ...JPEG.slice(2)])
  const saveAsync = async ({ format }) => ({
    ...size,
    uri: fileWith(format === "png" ? PNG : scaler.written, Paths.cache, "ImageManipulator", `new.${format}`).uri,
  })
  const context = {
    release,
    flip,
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

test("the app's copies are removed, and never a file outside its cache", async () => {
  const [copy, stale, waiting] = ["ImagePicker", "Camera", "ImagePicker"].map((folder, index) =>
    fileWith(JPEG, Paths.cache, folder, `${index}.jpg`),
  )
  const theirs = fileWith(JPEG, Paths.document, "own.jpg")
  for (const { uri } of [copy, theirs]) photoIntake.release({ uri })
  expect([copy.exists, stale.exists, theirs.exists]).toEqual([false, true, true])
  await photoIntake.keepOnly([copy.uri, waiting.uri])
  expect([copy.uri, waiting.uri].map(photoIntake.has)).toEqual([false, true])
  expect([stale.exists, waiting.exists, theirs.exists]).toEqual([false, true, true])
})

test("a WebP's orientation is applied by the manipulator, and kept from the loader", async () => {
  const webp = webpWithOrientation(Buffer.from(SMALL_WEBP, "base64"), { width: 1, height: 1 }, 7)
  let loaded
  Image.loadAsync.mockImplementation(
    async (uri) => (loaded = Buffer.from(await new File(uri).bytes())) && { release: scaler.release },
  )
  await photoIntake.prepare({ uri: fileWith(new Uint8Array(webp), Paths.cache, "turned.webp").uri })
  expect([scaler.flip.mock.calls, scaler.rotate.mock.calls]).toEqual([[["horizontal"]], [[90]]])
  expect(scaler.flip.mock.invocationCallOrder[0]).toBeLessThan(scaler.rotate.mock.invocationCallOrder[0])
  expect([loaded.length, loaded.includes("EXIF"), leftInCache()]).toEqual([webp.length, false, []])
})

test.each([
  ["a TIFF", SMALL_TIFF, "This TIFF file can't be read here. Save it as a JPEG first."],
  ["a JPEG", JPEG, "This photo can't be read. It may be damaged."],
])("%s that the system can't decode is refused with its cause", async (_, bytes, cause) => {
  Image.loadAsync.mockRejectedValue(new Error("Failed to load"))
  await expect(photoIntake.prepare({ uri: fileWith(new Uint8Array(bytes), Paths.cache, "picked").uri })).rejects.toThrow(cause)
})
