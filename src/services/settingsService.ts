import { inTransaction } from "@/database/connection"
import { dropThumbnailsWithUnit, putSettings } from "@/database/settingsTable"
import { readCollection, readSettings, type Collection } from "@/services/collectionService"
import type { CollectionStorage } from "@/services/storage/storage"
import type { Unit } from "@/types"

export interface SettingsService {
  setUnit: (unit: Unit) => Promise<Collection>
}

export const createSettingsService = (storage: CollectionStorage): SettingsService => ({
  setUnit: (unit) =>
    storage.change(({ sql }) =>
      inTransaction(sql, async () => {
        const settings = await readSettings(sql)
        if (settings.unit !== unit) {
          // This is the newer choice, so the next custom distance follows it too.
          await putSettings(sql, { ...settings, unit, lastDistanceUnit: null })
          await dropThumbnailsWithUnit(sql)
        }
        return readCollection(sql)
      }),
    ),
})
