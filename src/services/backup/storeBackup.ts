import { newRunners } from "@/backup/newRunners"
import { mapInTurn, stretchOf, type Progress } from "@/backup/progress"
import type { Backup } from "@/backup/readBackup"
import { deleteCollection, selectIds } from "@/database/backupQueries"
import { recomputeBests } from "@/database/bestTable"
import { inTransaction } from "@/database/connection"
import { putImages } from "@/database/imageTable"
import { putRaces } from "@/database/raceTable"
import { putRunners, selectRunners } from "@/database/runnerTable"
import { readCollection, readSettings, type Collection } from "@/services/collectionService"
import type { Device } from "@/services/device"
import { importedImage } from "@/services/backup/importedImages"
import { requireSpace, writeNewFiles, type NewFile, type CollectionFiles } from "@/services/storage/collectionFiles"
import type { BibImage, Race } from "@/types"

export type ImportMode = "merge" | "replace"

export interface ImportCounts {
  addedBibs: number
  skippedBibs: number
  addedRunners: number
  skippedRunners: number
}

export interface StoredBackup {
  counts: ImportCounts
  collection: Collection
}

// Recording names is a commit, which waits for the disk, so files are written several at a time.
const BATCH_BYTES = 4e6
const THUMBNAIL_BYTES = 60e3
// Rows, their indexes and the journal.
const DATABASE_BYTES_PER_MANIFEST_BYTE = 3
const FILES_SHARE = 0.95

/** Writes the races' files under pending names, and resolves to the rows that will claim them. */
const writeFiles = async (
  device: Device,
  collection: CollectionFiles,
  backup: Backup,
  races: Race[],
  takenImageIds: Set<string>,
  progress: Progress,
): Promise<BibImage[]> => {
  const givenByRace = new Map(backup.images.map((image) => [image.raceId, image]))
  const bytesFor = (given: BibImage | undefined): number =>
    backup.bytesOf(given) + (given?.thumbnailFileName ? 0 : THUMBNAIL_BYTES)
  const databaseBytes = (DATABASE_BYTES_PER_MANIFEST_BYTE * backup.manifestBytes * races.length) / (backup.races.length || 1)
  await requireSpace(
    device.disk,
    races.reduce((bytes, { id }) => bytes + bytesFor(givenByRace.get(id)), databaseBytes),
  )

  const { unit } = await readSettings(collection.sql)
  const batch: NewFile[] = []
  const rows = await mapInTurn(races, progress, async (race) => {
    const given = givenByRace.get(race.id)
    const { image, files } = await importedImage(device, backup, race, given, unit)
    batch.push(...files)
    if (batch.reduce((sum, { bytes }) => sum + bytes.length, 0) >= BATCH_BYTES) await writeNewFiles(collection, batch.splice(0))
    // Under a taken id, the row would overwrite another race's image.
    return { ...image, raceId: race.id, id: given && !takenImageIds.has(given.id) ? given.id : device.newId() }
  })
  await writeNewFiles(collection, batch)
  return rows
}

/** Files first, then every row in one transaction. Until it commits, the collection is as it was. */
export const storeBackup = async (
  device: Device,
  collection: CollectionFiles,
  backup: Backup,
  mode: ImportMode,
  progress: Progress,
): Promise<StoredBackup> => {
  const { sql } = collection
  const keptIds = async (table: "races" | "images"): Promise<Set<string>> =>
    mode === "merge" ? selectIds(sql, table) : new Set()
  const keptRaceIds = await keptIds("races")
  const races = backup.races.filter(({ id }) => !keptRaceIds.has(id))
  const runners = newRunners(backup.runners, mode === "merge" ? await selectRunners(sql) : [])
  const images = await writeFiles(device, collection, backup, races, await keptIds("images"), stretchOf(progress, 0, FILES_SHARE))

  const steps = [
    async () => mode === "replace" && deleteCollection(sql),
    () => putRunners(sql, runners),
    () => putRaces(sql, races),
    () => putImages(sql, images),
    () => recomputeBests(sql),
  ]
  const stored = await inTransaction(sql, async () => {
    await mapInTurn(steps, stretchOf(progress, FILES_SHARE, 1), (step) => step())
    return readCollection(sql)
  })
  const counts = {
    addedBibs: races.length,
    skippedBibs: backup.races.length - races.length,
    addedRunners: runners.length,
    skippedRunners: backup.runners.length - runners.length,
  }
  return { counts, collection: stored }
}
