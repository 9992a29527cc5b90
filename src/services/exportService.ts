import { LIMITS, type Limits } from "@/backup/limits"
import { fileNamesOf } from "@/backup/manifest"
import { mapInTurn, stretchOf, type Progress } from "@/backup/progress"
import { splitCollection, weighBib, type ArchivePlan, type WeighedBib } from "@/backup/splitCollection"
import { withOnlyFiles, writeBackup, type ReadPhoto } from "@/backup/writeBackup"
import { selectImagesByRace } from "@/database/backupQueries"
import { inTransaction } from "@/database/connection"
import { putLastBackup, selectLastBackup, type LastBackup } from "@/database/lastBackupTable"
import { selectBibs } from "@/database/raceTable"
import { selectRunners } from "@/database/runnerTable"
import type { Folder, OutgoingFile, PickedFolder, ShareOutcome } from "@/files/contracts"
import { soundPhoto } from "@/services/backup/soundPhoto"
import type { Device } from "@/services/device"
import { requireSpace, type CollectionFiles } from "@/services/storage/collectionFiles"
import type { CollectionStorage } from "@/services/storage/storage"
import type { BibImage, Race } from "@/types"
import { localDay } from "@/utils/race/days"
import { repairRace, repairRunner } from "@/utils/race/repairText"

export interface ExportedBackup {
  files: OutgoingFile[]
  exportedAt: string
  raceIds: string[]
  /** Bibs whose photo is missing or past saving, and which are Classic in the backup. */
  lostPhotoCount: number
  /** Bibs whose photo is damaged, and was cut again from its original for the backup. */
  cutAgainCount: number
}

export interface ExportService {
  /** Leaves either every archive of the collection in the cache, or none. */
  create: (progress: Progress) => Promise<ExportedBackup>
  share: (backup: ExportedBackup) => Promise<ShareOutcome>
  pickFolder: () => Promise<PickedFolder | null>
  save: (backup: ExportedBackup, folder: PickedFolder, progress: Progress) => Promise<void>
  /** Notes it as the last backup, once it has been handed over. */
  record: (backup: ExportedBackup) => Promise<LastBackup>
}

const WEIGHING_FRACTION = 0.05

const photoCount = (images: BibImage[]): number => images.filter(({ kind }) => kind === "PHOTO").length

const archiveName = (exportedAt: string, index: number, count: number): string =>
  `bibwall-backup-${localDay(new Date(exportedAt))}${count > 1 ? `-part-${index + 1}-of-${count}` : ""}.zip`

export const createExportService = (device: Device, storage: CollectionStorage, limits: Limits = LIMITS): ExportService => {
  const shareFolder = device.shareFolders.backups

  const weigh = async (folder: Folder, race: Race, image: BibImage): Promise<WeighedBib> => {
    const sizes = new Map<string, number>()
    for (const name of fileNamesOf(image)) {
      const size = await folder.size(name).catch(() => null)
      if (size !== null && size <= limits.imageBytes) sizes.set(name, size)
    }
    const available = withOnlyFiles(image, (name) => sizes.has(name))
    return weighBib(race, available, [...sizes.values()])
  }

  const writeArchive = async (name: string, { manifest }: ArchivePlan, readPhoto: ReadPhoto, progress: Progress) => {
    const writer = await shareFolder.create(name)
    try {
      const images = await writeBackup(manifest, readPhoto, writer.write, progress)
      return { file: await writer.finish(), images }
    } catch (error) {
      await writer.abandon().catch(() => undefined)
      throw error
    }
  }

  const writeArchives = async ({ sql, images: folder }: CollectionFiles, progress: Progress): Promise<ExportedBackup> => {
    const exportedAt = device.now()
    const stored = await selectImagesByRace(sql)
    const bibs = await mapInTurn(await selectBibs(sql), stretchOf(progress, 0, WEIGHING_FRACTION), ({ front, ...race }) =>
      weigh(folder, repairRace(race), stored[race.id]),
    )
    const plans = splitCollection({ exportedAt, runners: (await selectRunners(sql)).map(repairRunner) }, bibs, limits)
    const totalBytes = plans.reduce((sum, plan) => sum + plan.totalBytes, 0)
    await requireSpace(device.disk, totalBytes)

    const backup: ExportedBackup = {
      files: [],
      exportedAt,
      raceIds: bibs.map(({ race }) => race.id),
      lostPhotoCount: photoCount(Object.values(stored)),
      cutAgainCount: 0,
    }
    const readPhoto: ReadPhoto = async (image) => {
      const photo = await soundPhoto(image, (name) => folder.read(name).catch(() => null))
      if (photo?.wasCutAgain) backup.cutAgainCount += 1
      return photo
    }
    let done = WEIGHING_FRACTION
    for (const [index, plan] of plans.entries()) {
      const fraction = ((1 - WEIGHING_FRACTION) * plan.totalBytes) / totalBytes
      const name = archiveName(exportedAt, index, plans.length)
      const { file, images } = await writeArchive(name, plan, readPhoto, stretchOf(progress, done, done + fraction))
      backup.files.push(file)
      backup.lostPhotoCount -= photoCount(images)
      done += fraction
    }
    return backup
  }

  // What stays is removed at the next start.
  const clearFolder = (): Promise<void> => shareFolder.clear().catch(() => undefined)

  const clearFolderAndThrow = async (error: unknown): Promise<never> => {
    await clearFolder()
    throw error
  }

  return {
    // The folder is cleared after the storage has named a failure's cause, for which it looks at the free space.
    create: (progress) =>
      storage
        .read(async (collection) => {
          await shareFolder.clear()
          return writeArchives(collection, progress)
        })
        .catch(clearFolderAndThrow),

    share: ({ files }) => shareFolder.share(files, "application/zip").catch(clearFolderAndThrow),

    pickFolder: () => device.backupPicker.pickFolder(),

    save: async ({ files }, saveFile, progress) => {
      try {
        for (const [index, file] of files.entries())
          await saveFile(file, stretchOf(progress, index / files.length, (index + 1) / files.length))
      } finally {
        await clearFolder()
      }
    },

    record: ({ exportedAt, raceIds }) =>
      storage.change(({ sql }) =>
        inTransaction(sql, async () => {
          await putLastBackup(sql, exportedAt, raceIds)
          return selectLastBackup(sql)
        }),
      ),
  }
}
