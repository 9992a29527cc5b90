import { inTransaction, type Sql } from "@/database/connection"
import { migrate } from "@/database/migrations"
import { addPendingFiles, clearPendingFiles, selectPendingFiles } from "@/database/pendingFileTable"
import { putSettings, selectSettings } from "@/database/settingsTable"
import type { Disk, Folder } from "@/files/contracts"
import type { Device } from "@/services/device"
import { NOT_ENOUGH_SPACE, PlainError } from "@/utils/failures"
import { wholeText } from "@/utils/numbers"

/** One database and the folder of its images. */
export interface CollectionFiles {
  sql: Sql
  images: Folder
}

export interface NewFile {
  name: string
  bytes: Uint8Array
}

export const openCollectionFiles = async (device: Device, name: string): Promise<CollectionFiles> => {
  const sql = await device.openDatabase(name)
  try {
    await migrate(sql)
    if (!(await selectSettings(sql)))
      await putSettings(sql, { unit: device.regionUnit(), lastRunnerId: null, lastDistanceUnit: null })
    return { sql, images: await device.disk.folder(`${name}-images`) }
  } catch (error) {
    await sql.closeAsync().catch(() => undefined)
    throw error
  }
}

/** Each name is recorded before its file is written, so that a sweep finds the file if no row ever claims it. */
export const writeNewFiles = async ({ sql, images }: CollectionFiles, files: NewFile[]): Promise<void> => {
  if (files.length === 0) return
  await addPendingFiles(
    sql,
    files.map(({ name }) => name),
  )
  for (const { name, bytes } of files) await images.write(name, bytes)
}

/** Deletes recorded names only. A file that merely has no row stays: a lost database opens as an empty one. */
export const sweepFiles = async ({ sql, images }: CollectionFiles): Promise<void> => {
  // In a transaction of its own, so that it can never see what a failed one left uncommitted.
  const names = await inTransaction(sql, () => selectPendingFiles(sql))
  if (names.length === 0) return
  for (const name of names) await images.remove(name)
  await clearPendingFiles(sql)
}

// For the database's journal, and the blocks that small files round up to.
const SPARE_BYTES = 4e6

/** Stops a long job before it starts, where it couldn't finish. */
export const requireSpace = async (disk: Disk, bytes: number): Promise<void> => {
  const lacking = bytes + SPARE_BYTES - (await disk.freeBytes())
  if (lacking > 0) throw new PlainError(`${NOT_ENOUGH_SPACE}. Free ${wholeText(Math.ceil(lacking / 1e6))} MB, then try again.`)
}
