import { withDistinctNames } from "@/backup/mergeRunners"
import { inTransaction } from "@/database/connection"
import { putImages, selectImage } from "@/database/imageTable"
import { putRaces, selectBib, selectBibs } from "@/database/raceTable"
import { putRunners, selectRunners } from "@/database/runnerTable"
import { markChecked, selectUncheckedIds } from "@/database/uncheckedRecordTable"
import { extensionOf } from "@/files/imageNames"
import { cleanImage } from "@/imaging/cleanImage"
import { readCollection, type Collection } from "@/services/collectionService"
import type { Device } from "@/services/device"
import { asNewFile } from "@/services/storage/bibImages"
import { writeNewFiles, type CollectionFiles, type NewFile } from "@/services/storage/collectionFiles"
import type { CollectionStorage } from "@/services/storage/storage"
import type { Bib } from "@/types"
import { IMAGE_EDGE } from "@/utils/images/imageLimits"
import { withoutMetadata } from "@/utils/images/imageMetadata"
import { wholeImage } from "@/utils/images/wholeImage"
import { repairRace, repairRunner } from "@/utils/race/repairText"

export interface CleaningListener {
  onCollection: (collection: Collection) => void
  onBib: (bib: Bib) => void
}

const FILE_FIELDS = ["fileName", "originalFileName", "thumbnailFileName"] as const

const repairedAmong = <Row extends object>(rows: Row[], repair: (row: Row) => Row): Row[] =>
  rows.map(repair).filter((row, index) => JSON.stringify(row) !== JSON.stringify(rows[index]))

/** Null where nothing needed it. */
const repairStoredText = async ({ sql }: CollectionFiles): Promise<Collection | null> => {
  const stored = await selectRunners(sql)
  const runners = repairedAmong(stored, repairRunner)
  const races = repairedAmong(await selectBibs(sql), repairRace)
  if (runners.length + races.length === 0) return null
  const others = stored.filter(({ id }) => !runners.some((runner) => runner.id === id))
  return inTransaction(sql, async () => {
    await putRunners(sql, withDistinctNames(runners, others))
    await putRaces(sql, races)
    // A generated bib shows the text, so the wall draws it again.
    for (const { id } of races) {
      const image = await selectImage(sql, id)
      if (image?.kind === "GENERATED") await putImages(sql, [{ ...image, thumbnailFileName: null }])
    }
    return readCollection(sql)
  })
}

/** Resolves to whether any file had metadata. */
const cleanStoredImage = async (device: Device, collection: CollectionFiles, raceId: string): Promise<boolean> => {
  const image = await selectImage(collection.sql, raceId)
  if (!image) return false
  const files: NewFile[] = []
  for (const field of FILE_FIELDS) {
    const name = image[field]
    const stored = name && (await collection.images.read(name))
    if (!stored || withoutMetadata(stored) === stored) continue
    const whole = wholeImage(stored)
    const clean = whole && cleanImage(whole, IMAGE_EDGE)
    const file = asNewFile(device, clean ?? { bytes: withoutMetadata(stored), extension: extensionOf(name) })
    files.push(file)
    image[field] = file.name
    if (clean && field === "fileName") Object.assign(image, { width: clean.width, height: clean.height })
  }
  if (files.length === 0) return false
  await writeNewFiles(collection, files)
  await putImages(collection.sql, [image])
  return true
}

/**
 * Gives what release 1.0.0 stored the treatment that an import gives now. Each bib is a job of its own, so the app stays
 * usable. What fails or isn't reached waits for the next start, and once all is done this is a single query.
 */
export const cleanEarlierImports = async (
  device: Device,
  storage: CollectionStorage,
  listener: CleaningListener,
): Promise<void> => {
  const ids = await storage.read(({ sql }) => selectUncheckedIds(sql))
  if (ids.length === 0) return
  const collection = await storage.change(repairStoredText)
  if (collection) listener.onCollection(collection)

  for (const id of ids) {
    // On phones file calls are synchronous, so touches get their turn here.
    await new Promise((resolve) => setTimeout(resolve))
    const cleaning = storage.change(async (files) => {
      const bib = (await cleanStoredImage(device, files, id)) && (await selectBib(files.sql, id))
      if (bib) listener.onBib(bib)
      await markChecked(files.sql, id)
    })
    await cleaning.catch(() => undefined)
  }
}
