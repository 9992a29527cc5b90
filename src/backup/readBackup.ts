import { LIMITS } from "@/backup/limits"
import { fileNamesOf, IMAGE_FOLDER, MANIFEST_PATH, type Manifest } from "@/backup/manifest"
import { mapInTurn, stretchOf, type Progress } from "@/backup/progress"
import { readManifest } from "@/backup/readManifest"
import { quoted, Refusal } from "@/backup/refusal"
import { listZip, type ByteSource, type ZippedFile } from "@/backup/zipReader"
import type { BibImage } from "@/types"
import { wholeImage } from "@/utils/images/wholeImage"

/** An archive whose records have passed every check. Its images stay in the file until they are asked for. */
export interface Backup extends Manifest {
  manifestBytes: number
  /** Bibs whose shaped image or original is damaged or missing. A thumbnail doesn't count, since it is made again. */
  damagedRaceIds: string[]
  /** The size of all the files that a bib brings. */
  bytesOf: (image: BibImage | undefined) => number
  /** Null for a file that is damaged or missing. */
  readFile: (fileName: string) => Promise<Uint8Array | null>
}

const MANIFEST_FRACTION = 0.1
const TOO_LARGE = "It holds more than 4 GiB."

/** At the top, or inside a folder where someone unzipped the backup and zipped it again. */
const findManifest = (files: ZippedFile[]): ZippedFile => {
  const manifests = files.filter(({ path }) => path.split("/").pop() === MANIFEST_PATH)
  const topmost = manifests.find(({ path }) => path === MANIFEST_PATH)
  if (manifests.length === 0) throw new Refusal(`It has no ${MANIFEST_PATH}, so it is damaged or isn't a Bib Wall backup.`)
  if (!topmost && manifests.length > 1) throw new Refusal("It holds several backups. Zip each one on its own.")
  return topmost ?? manifests[0]
}

const isSoundImage = async (file: ZippedFile): Promise<boolean> => {
  if (file.size > LIMITS.imageBytes) throw new Refusal(`${quoted(file.path)} is larger than ${LIMITS.imageBytes / 1e6} MB.`)
  // A failure of the device's own storage is no damage in the backup, and stays a failure.
  const image = wholeImage(await file.read().catch((error: unknown) => (error instanceof Refusal ? null : Promise.reject(error))))
  if (image && image.width * image.height > LIMITS.imagePixels)
    throw new Refusal(`${quoted(file.path)} is larger than ${LIMITS.imagePixels / 1e6} megapixels.`)
  return image !== null
}

/** Reads the whole archive once, an entry at a time, so that its damage is known before anything changes. */
export const readBackup = async (source: ByteSource, progress: Progress): Promise<Backup> => {
  if (source.size === 0) throw new Refusal("The file is empty.")
  if (source.size > LIMITS.totalBytes) throw new Refusal(TOO_LARGE)
  const files = await listZip(source)
  const manifestFile = findManifest(files)
  if (manifestFile.size > LIMITS.manifestBytes) throw new Refusal(`The manifest is larger than ${LIMITS.manifestBytes / 1e6} MB.`)
  const manifest = await readManifest(await manifestFile.read(), stretchOf(progress, 0, MANIFEST_FRACTION))

  const imageFolder = manifestFile.path.slice(0, -MANIFEST_PATH.length) + IMAGE_FOLDER
  const filesByPath = new Map(files.map((file) => [file.path, file]))
  const fileNamed = (name: string): ZippedFile | undefined => filesByPath.get(imageFolder + name)
  const bytesOf: Backup["bytesOf"] = (image) =>
    fileNamesOf(image).reduce((bytes, name) => bytes + (fileNamed(name)?.size ?? 0), 0)

  const { images } = manifest
  // A file counts once for each bib that names it, since each gets a copy of its own.
  if (images.reduce((bytes, image) => bytes + bytesOf(image), manifestFile.size) > LIMITS.totalBytes) throw new Refusal(TOO_LARGE)

  const soundFiles = new Map<string, ZippedFile>()
  await mapInTurn([...new Set(images.flatMap(fileNamesOf))], stretchOf(progress, MANIFEST_FRACTION, 1), async (name) => {
    const file = fileNamed(name)
    if (file && (await isSoundImage(file))) soundFiles.set(name, file)
  })
  const isDamaged = ({ kind, fileName, originalFileName }: BibImage): boolean =>
    kind === "PHOTO" && [fileName, originalFileName].some((name) => name !== null && !soundFiles.has(name))

  return {
    ...manifest,
    manifestBytes: manifestFile.size,
    damagedRaceIds: images.filter(isDamaged).map(({ raceId }) => raceId),
    bytesOf,
    readFile: async (name) => soundFiles.get(name)?.read() ?? null,
  }
}
