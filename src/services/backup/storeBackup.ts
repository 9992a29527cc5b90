import { mergeRunners, NOTHING_PRESENT, type RunnerMatch } from "@/backup/mergeRunners"
import { mapInTurn, stretchOf, type Progress } from "@/backup/progress"
import type { Backup } from "@/backup/readBackup"
import { deleteCollection, selectImageIds } from "@/database/backupQueries"
import { recomputeBests } from "@/database/bestTable"
import { inTransaction } from "@/database/connection"
import { deleteOrphanedDrafts } from "@/database/draftTable"
import { putImages } from "@/database/imageTable"
import { putLastBackup, selectLastBackup } from "@/database/lastBackupTable"
import { putRaces } from "@/database/raceTable"
import { putRunners } from "@/database/runnerTable"
import { readCollection, readSettings, type Collection } from "@/services/collectionService"
import type { Device } from "@/services/device"
import { readPresent } from "@/services/backup/backupSummary"
import { importedImage, type Rescue } from "@/services/backup/importedImages"
import { requireSpace, writeNewFiles, type NewFile, type CollectionFiles } from "@/services/storage/collectionFiles"
import type { BibImage, Race } from "@/types"

export type ImportChoice = { mode: "merge"; samePeople: RunnerMatch[] } | { mode: "replace" }

export interface RescuedBib {
  race: Race
  rescue: Rescue
}

export interface ImportReport {
  addedBibs: number
  skippedBibs: number
  addedRunners: number
  skippedRunners: number
  /** Runners whose name was taken. */
  renamed: { from: string; to: string }[]
  rescued: RescuedBib[]
  /** Damaged in the backup, but on this device already. */
  skippedDamaged: Race[]
}

export interface StoredBackup {
  report: ImportReport
  collection: Collection
}

// Recording names is a commit, which waits for the disk, so files are written several at a time.
const BATCH_BYTES = 4e6
const THUMBNAIL_BYTES = 60e3
// Rows, their indexes and the journal.
const DATABASE_BYTES_PER_MANIFEST_BYTE = 3
const FILES_FRACTION = 0.95

/** Writes the races' files under pending names, and resolves to the rows that will claim them. */
const writeFiles = async (
  device: Device,
  collection: CollectionFiles,
  backup: Backup,
  races: Race[],
  takenImageIds: Set<string>,
  progress: Progress,
): Promise<{ images: BibImage[]; rescued: RescuedBib[] }> => {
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
  const rescued: RescuedBib[] = []
  const images = await mapInTurn(races, progress, async (race) => {
    const given = givenByRace.get(race.id)
    const { image, files, rescue } = await importedImage(device, collection, backup, race, given, unit)
    if (rescue) rescued.push({ race, rescue })
    batch.push(...files)
    if (batch.reduce((sum, { bytes }) => sum + bytes.length, 0) >= BATCH_BYTES) await writeNewFiles(collection, batch.splice(0))
    // Under a taken id, the row would overwrite another race's image.
    return { ...image, raceId: race.id, id: given && !takenImageIds.has(given.id) ? given.id : device.newId() }
  })
  await writeNewFiles(collection, batch)
  return { images, rescued }
}

/** Files first, then every row in one transaction. Until it commits, the collection is as it was. */
export const storeBackup = async (
  device: Device,
  collection: CollectionFiles,
  backup: Backup,
  choice: ImportChoice,
  progress: Progress,
): Promise<StoredBackup> => {
  const { sql } = collection
  const isMerge = choice.mode === "merge"
  const present = isMerge ? await readPresent(sql) : NOTHING_PRESENT
  const samePeople = isMerge ? choice.samePeople : []
  const takenImageIds = isMerge ? await selectImageIds(sql) : new Set<string>()
  const { runners, races } = mergeRunners(backup, present, samePeople)
  const writing = stretchOf(progress, 0, FILES_FRACTION)
  const { images, rescued } = await writeFiles(device, collection, backup, races, takenImageIds, writing)

  // Where every bib comes from this backup, or from another of its parts, it is the collection's last backup.
  const isLastBackup = present.runnerIdByRace.size === 0 || (await selectLastBackup(sql)).madeAt === backup.exportedAt
  const rescuedIds = new Set(rescued.map(({ race }) => race.id))
  const soundIds = races.map(({ id }) => id).filter((id) => !rescuedIds.has(id))

  const steps = [
    async () => !isMerge && deleteCollection(sql),
    () => putRunners(sql, runners),
    () => putRaces(sql, races),
    () => putImages(sql, images),
    () => deleteOrphanedDrafts(sql),
    () => recomputeBests(sql),
    async () => isLastBackup && putLastBackup(sql, backup.exportedAt, soundIds),
  ]
  const stored = await inTransaction(sql, async () => {
    await mapInTurn(steps, stretchOf(progress, FILES_FRACTION, 1), (step) => step())
    return readCollection(sql)
  })
  const damagedIds = new Set(backup.damagedRaceIds)
  const givenNames = new Map(backup.runners.map(({ id, name }) => [id, name]))
  const report = {
    addedBibs: races.length,
    skippedBibs: backup.races.length - races.length,
    addedRunners: runners.length,
    skippedRunners: backup.runners.length - runners.length - samePeople.length,
    renamed: runners
      .map(({ id, name }) => ({ from: givenNames.get(id) ?? name, to: name }))
      .filter(({ from, to }) => from !== to),
    rescued,
    skippedDamaged: backup.races.filter(({ id }) => damagedIds.has(id) && present.runnerIdByRace.has(id)),
  }
  return { report, collection: stored }
}
