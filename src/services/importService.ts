import type { Progress } from "@/backup/progress"
import { readBackup, type Backup } from "@/backup/readBackup"
import type { ByteSource } from "@/backup/zipReader"
import { storeBackup, type ImportChoice, type StoredBackup } from "@/services/backup/storeBackup"
import type { Device } from "@/services/device"
import type { CollectionStorage } from "@/services/storage/storage"

export interface ImportService {
  pick: () => Promise<ByteSource | null>
  /** Changes nothing. The backup's images can be read until `release`. */
  check: (file: ByteSource, progress: Progress) => Promise<Backup>
  store: (backup: Backup, choice: ImportChoice, progress: Progress) => Promise<StoredBackup>
  /** For a damaged database, which is set aside with its images. */
  restore: (backup: Backup, progress: Progress) => Promise<StoredBackup>
  release: () => Promise<void>
}

export const createImportService = (device: Device, storage: CollectionStorage): ImportService => ({
  pick: device.backupPicker.pick,

  check: readBackup,

  store: (backup, choice, progress) => storage.change((collection) => storeBackup(device, collection, backup, choice, progress)),

  restore: (backup, progress) =>
    storage.replaceCollection((collection) => storeBackup(device, collection, backup, { mode: "replace" }, progress)),

  // A copy that stays is removed at the next start.
  release: () => device.backupPicker.clear().catch(() => undefined),
})
