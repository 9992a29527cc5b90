import { LIMITS, type Limits } from "@/backup/limits"
import { fileNamesOf } from "@/backup/manifest"
import { mapInTurn, stretchOf, type Progress } from "@/backup/progress"
import { splitCollection, weighBib, type ArchivePlan, type WeighedBib } from "@/backup/splitCollection"
import { withOnlyFiles, writeBackup } from "@/backup/writeBackup"
import { selectImagesByRace } from "@/database/backupQueries"
import { selectBibs } from "@/database/raceTable"
import { selectRunners } from "@/database/runnerTable"
import type { Folder, OutgoingFile } from "@/files/contracts"
import type { Device } from "@/services/device"
import { requireSpace, type CollectionFiles } from "@/services/storage/collectionFiles"
import type { CollectionStorage } from "@/services/storage/storage"
import type { BibImage, Race } from "@/types"
import { localDay } from "@/utils/race/days"

export interface ExportedBackup {
  files: OutgoingFile[]
  bibCount: number
  /** Bibs whose photo is missing or unreadable, and which are Classic in the backup. */
  lostPhotoCount: number
}

export interface ExportService {
  /** Leaves either every archive of the collection in the shareFolder, or none. */
  create: (progress: Progress) => Promise<ExportedBackup>
  share: (backup: ExportedBackup) => Promise<void>
}

const WEIGHING_SHARE = 0.05

const photoCount = (images: BibImage[]): number => images.filter(({ kind }) => kind === "PHOTO").length

const archiveName = (exportedAt: string, index: number, count: number): string =>
  `bibwall-backup-${localDay(new Date(exportedAt))}${count > 1 ? `-part-${index + 1}-of-${count}` : ""}.zip`

export const createExportService = (device: Device, storage: CollectionStorage, limits: Limits = LIMITS): ExportService => {
  const shareFolder = device.shareFolders.backups

  const weigh = async (folder: Folder, race: Race, image: BibImage): Promise<WeighedBib> => {
    const sizes = new Map<string, number>()
    for (const name of fileNamesOf(image)) {
      const size = await folder.size(name).catch(() => null)
      if (size && size <= limits.imageBytes) sizes.set(name, size)
    }
    const available = withOnlyFiles(image, (name) => sizes.has(name))
    return weighBib(race, available, [...sizes.values()])
  }

  const writeArchive = async (folder: Folder, name: string, { manifest }: ArchivePlan, progress: Progress) => {
    const writer = await shareFolder.create(name)
    try {
      const images = await writeBackup(manifest, (file) => folder.read(file).catch(() => null), writer.write, progress)
      return { file: await writer.finish(), images }
    } catch (error) {
      await writer.abandon().catch(() => undefined)
      throw error
    }
  }

  const writeArchives = async ({ sql, images: folder }: CollectionFiles, progress: Progress): Promise<ExportedBackup> => {
    const exportedAt = device.now()
    const stored = await selectImagesByRace(sql)
    const bibs = await mapInTurn(await selectBibs(sql), stretchOf(progress, 0, WEIGHING_SHARE), ({ front, ...race }) =>
      weigh(folder, race, stored[race.id]),
    )
    const plans = splitCollection({ exportedAt, runners: await selectRunners(sql) }, bibs, limits)
    const totalBytes = plans.reduce((sum, plan) => sum + plan.totalBytes, 0)
    await requireSpace(device.disk, totalBytes)

    const backup: ExportedBackup = { files: [], bibCount: bibs.length, lostPhotoCount: photoCount(Object.values(stored)) }
    let done = WEIGHING_SHARE
    for (const [index, plan] of plans.entries()) {
      const share = ((1 - WEIGHING_SHARE) * plan.totalBytes) / totalBytes
      const name = archiveName(exportedAt, index, plans.length)
      const { file, images } = await writeArchive(folder, name, plan, stretchOf(progress, done, done + share))
      backup.files.push(file)
      backup.lostPhotoCount -= photoCount(images)
      done += share
    }
    return backup
  }

  const clearFolderAndThrow = async (error: unknown): Promise<never> => {
    await shareFolder.clear().catch(() => undefined)
    throw error
  }

  return {
    // The shareFolder is cleared after the storage has named a failure's cause, for which it looks at the free space.
    create: (progress) =>
      storage
        .read(async (collection) => {
          await shareFolder.clear()
          return writeArchives(collection, progress)
        })
        .catch(clearFolderAndThrow),
    share: ({ files }) => shareFolder.share(files, "application/zip").catch(clearFolderAndThrow),
  }
}
