import type { Progress } from "@/backup/progress"
import { readBackup, type Backup } from "@/backup/readBackup"
import type { ByteSource } from "@/backup/zipReader"
import type { Device } from "@/services/device"
import { storeBackup, type ImportMode, type StoredBackup } from "@/services/backup/storeBackup"
import type { CollectionStorage } from "@/services/storage/storage"

export interface BackupSummary {
  exportedAt: string
  bibCount: number
  photoCount: number
  runnerCount: number
}

export interface ImportService {
  pick: () => Promise<ByteSource | null>
  /** Changes nothing. The backup is held for `store` or `restore`, until `release`. */
  check: (file: ByteSource, progress: Progress) => Promise<BackupSummary>
  store: (mode: ImportMode, progress: Progress) => Promise<StoredBackup>
  /** For a damaged database, which is set aside with its images. */
  restore: (progress: Progress) => Promise<StoredBackup>
  release: () => Promise<void>
}

export const createImportService = (device: Device, storage: CollectionStorage): ImportService => {
  let held: Backup | undefined

  const checkedBackup = (): Backup => {
    if (!held) throw new Error("No backup has been checked.")
    return held
  }

  return {
    pick: device.backupPicker.pick,

    check: async (file, progress) => {
      held = await readBackup(file, progress)
      const { exportedAt, races, images, runners } = held
      const photoCount = images.filter(({ kind }) => kind === "PHOTO").length
      return { exportedAt, bibCount: races.length, photoCount, runnerCount: runners.length }
    },

    store: (mode, progress) => storage.change((collection) => storeBackup(device, collection, checkedBackup(), mode, progress)),

    restore: (progress) =>
      storage.replaceCollection((collection) => storeBackup(device, collection, checkedBackup(), "replace", progress)),

    release: async () => {
      held = undefined
      // A copy that stays is removed at the next start.
      await device.backupPicker.clear().catch(() => undefined)
    },
  }
}
