import { selectBestIds } from "@/database/bestTable"
import type { Sql } from "@/database/connection"
import { selectLastBackup, type LastBackup } from "@/database/lastBackupTable"
import { selectBibs } from "@/database/raceTable"
import { selectRunners } from "@/database/runnerTable"
import { selectSettings } from "@/database/settingsTable"
import type { CollectionStorage } from "@/services/storage/storage"
import type { Bib, Runner, Settings } from "@/types"
import { StartupError } from "@/utils/failures"

/** The small part of the collection that any change may touch. */
export interface Overview {
  runners: Runner[]
  bestIds: string[]
  settings: Settings
  lastBackup: LastBackup
}

export interface Collection extends Overview {
  bibs: Bib[]
}

export const readSettings = async (sql: Sql): Promise<Settings> => {
  const settings = await selectSettings(sql)
  if (!settings) throw new StartupError("damaged")
  return settings
}

export const readOverview = async (sql: Sql): Promise<Overview> => ({
  runners: await selectRunners(sql),
  bestIds: await selectBestIds(sql),
  settings: await readSettings(sql),
  lastBackup: await selectLastBackup(sql),
})

export const readCollection = async (sql: Sql): Promise<Collection> => ({
  ...(await readOverview(sql)),
  bibs: await selectBibs(sql),
})

export interface CollectionService {
  claim: CollectionStorage["claim"]
  load: () => Promise<Collection>
}

export const createCollectionService = (storage: CollectionStorage): CollectionService => ({
  claim: storage.claim,
  load: () => storage.read(({ sql }) => readCollection(sql)),
})
