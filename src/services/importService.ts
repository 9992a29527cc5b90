import type { Progress } from "@/backup/progress"
import { readBackup, type Backup } from "@/backup/readBackup"
import type { ByteSource } from "@/backup/zipReader"
import { summarize, type BackupSummary } from "@/services/backup/backupSummary"
import { storeBackup, type ImportChoice, type StoredBackup } from "@/services/backup/storeBackup"
import type { Device } from "@/services/device"
import type { CollectionStorage } from "@/services/storage/storage"

export interface ImportService {
  pick: () => Promise<ByteSource | null>
  /** Changes nothing. The service holds that backup, for `store` or `restore`, until `release`. */
  check: (file: ByteSource, progress: Progress) => Promise<BackupSummary>
  store: (choice: ImportChoice, progress: Progress) => Promise<StoredBackup>
  /** For a damaged database, which is set aside with its images. */
  restore: (progress: Progress) => Promise<StoredBackup>
  release: () => Promise<void>
}

export const createImportService = (device: Device, storage: CollectionStorage): ImportService => {
  let backup: Backup | null = null

  const checkedBackup = (): Backup => {
    if (!backup) throw new Error("No backup has been checked.")
    return backup
  }

  return {
    pick: device.backupPicker.pick,

    check: async (file, progress) => {
      backup = await readBackup(file, progress)
      return summarize(backup, storage)
    },

    store: (choice, progress) =>
      (choice.mode === "replace" ? storage.erase : storage.change)((collection) =>
        storeBackup(device, collection, checkedBackup(), choice, progress),
      ),

    restore: (progress) =>
      storage.replaceCollection((collection) => storeBackup(device, collection, checkedBackup(), { mode: "replace" }, progress)),

    release: async () => {
      backup = null
      // A copy that stays is removed at the next start.
      await device.backupPicker.clear().catch(() => undefined)
    },
  }
}
