import type { Sql } from "@/database/connection"
import type { Disk, Inbox, Outboxes, PhotoIntake } from "@/files/contracts"
import type { Fonts } from "@/imaging/lettering"
import type { Unit } from "@/types"

/** All that the services ask of the machine they run on. Tests bring their own. */
export interface Device {
  disk: Disk
  inbox: Inbox
  outboxes: Outboxes
  openDatabase: (shelfName: string) => Promise<Sql>
  takeInPhoto: PhotoIntake
  /** The typefaces that Skia draws with. */
  fonts: () => Promise<Fonts>
  regionUnit: () => Unit
  newId: () => string
  /** An ISO date and time. */
  now: () => string
}
