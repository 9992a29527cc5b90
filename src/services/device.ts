import type { Sql } from "@/database/connection"
import type { Disk, BackupPicker, ShareFolders, PhotoIntake } from "@/files/contracts"
import type { Fonts } from "@/imaging/lettering"
import type { Unit } from "@/types"

/** All that the services ask of the machine they run on. Tests bring their own. */
export interface Device {
  disk: Disk
  backupPicker: BackupPicker
  shareFolders: ShareFolders
  openDatabase: (collectionName: string) => Promise<Sql>
  photoIntake: PhotoIntake
  /** The typefaces that Skia draws with. */
  fonts: () => Promise<Fonts>
  regionUnit: () => Unit
  newId: () => string
  /** An ISO date and time. */
  now: () => string
}
