import { recomputeBests } from "@/database/bestTable"
import { inTransaction, type Sql } from "@/database/connection"
import { deleteDrafts, deleteOrphanedDrafts } from "@/database/draftTable"
import { putImages, selectImage } from "@/database/imageTable"
import { deleteRace, putRaces, selectBib } from "@/database/raceTable"
import { keepReplacedImage } from "@/database/replacedImageTable"
import { putRunners, selectRunners } from "@/database/runnerTable"
import { rememberDistanceUnit, rememberRunner } from "@/database/settingsTable"
import { imageFor } from "@/services/storage/bibImages"
import { readOverview, readSettings, type Overview } from "@/services/collectionService"
import type { Device } from "@/services/device"
import { writeNewFiles, type CollectionFiles } from "@/services/storage/collectionFiles"
import type { CollectionStorage } from "@/services/storage/storage"
import theme from "@/theme"
import type { NewBibImage, Bib, Race, RaceEntry, Runner } from "@/types"
import { PlainError } from "@/utils/failures"
import { FIRST_RUNNER_NAME, raceSchema } from "@/utils/race/recordSchemas"

export interface StoredBib extends Overview {
  bib: Bib
}

export interface BibService {
  /** The draft that is named ends in the same transaction. */
  add: (entry: RaceEntry, newImage: NewBibImage, draftId?: string) => Promise<StoredBib>
  edit: (raceId: string, entry: RaceEntry) => Promise<StoredBib>
  replaceImage: (raceId: string, newImage: NewBibImage, draftId?: string) => Promise<StoredBib>
  setFavorite: (raceId: string, isFavorite: boolean) => Promise<StoredBib>
  remove: (raceId: string) => Promise<Overview>
}

export const readBib = async (sql: Sql, raceId: string): Promise<Bib> => {
  const bib = await selectBib(sql, raceId)
  if (!bib) throw new PlainError("This bib has been deleted.")
  return bib
}

export const createBibService = (device: Device, storage: CollectionStorage): BibService => {
  /** Files first, then every row in one transaction. `alongside` adds rows to that transaction. */
  const store = async (
    collection: CollectionFiles,
    race: Race,
    newImage: NewBibImage | null,
    alongside?: () => Promise<void>,
  ): Promise<StoredBib> => {
    const { sql } = collection
    const checkedRace = raceSchema.parse(race)
    const made = newImage && (await imageFor(device, newImage, race, (await readSettings(sql)).unit))
    if (made) await writeNewFiles(collection, made.files)

    return inTransaction(sql, async () => {
      await alongside?.()
      await putRaces(sql, [checkedRace])
      if (made) {
        const replaced = await selectImage(sql, race.id)
        await putImages(sql, [{ ...made.image, raceId: race.id, id: replaced?.id ?? device.newId() }])
        if (replaced?.kind === "PHOTO") await keepReplacedImage(sql, replaced)
      }
      await recomputeBests(sql)
      return { ...(await readOverview(sql)), bib: await readBib(sql, race.id) }
    })
  }

  const runnerFor = async (sql: Sql, runnerId: string | null): Promise<Runner> => {
    const runners = await selectRunners(sql)
    if (runners.length === 0)
      return { id: device.newId(), name: FIRST_RUNNER_NAME, color: theme.runnerColors.Orange, createdAt: device.now() }
    const runner = runners.find(({ id }) => id === (runnerId ?? runners[0].id))
    if (!runner) throw new PlainError("That runner has been deleted. Choose another.")
    return runner
  }

  return {
    add: ({ details, runnerId, distanceUnit }, newImage, draftId) =>
      storage.change(async (collection) => {
        const runner = await runnerFor(collection.sql, runnerId)
        const now = device.now()
        const race = { ...details, id: device.newId(), runnerId: runner.id, isFavorite: false, createdAt: now, updatedAt: now }
        return store(collection, race, newImage, async () => {
          await putRunners(collection.sql, [runner])
          await rememberRunner(collection.sql, runner.id)
          if (distanceUnit) await rememberDistanceUnit(collection.sql, distanceUnit)
          if (draftId) await deleteDrafts(collection.sql, [draftId])
        })
      }),

    edit: (raceId, { details, runnerId, distanceUnit }) =>
      storage.change(async (collection) => {
        const stored = await readBib(collection.sql, raceId)
        const runner = await runnerFor(collection.sql, runnerId ?? stored.runnerId)
        const { style } = stored.front
        // A generated bib shows the details, so it is drawn again.
        return store(
          collection,
          { ...stored, ...details, runnerId: runner.id, updatedAt: device.now() },
          style && { kind: "GENERATED", style },
          distanceUnit && (() => rememberDistanceUnit(collection.sql, distanceUnit)),
        )
      }),

    replaceImage: (raceId, newImage, draftId) =>
      storage.change(async (collection) =>
        store(collection, await readBib(collection.sql, raceId), newImage, async () => {
          if (draftId) await deleteDrafts(collection.sql, [draftId])
        }),
      ),

    setFavorite: (raceId, isFavorite) =>
      storage.change(async ({ sql }) => {
        const bib = { ...(await readBib(sql, raceId)), isFavorite, updatedAt: device.now() }
        await putRaces(sql, [bib])
        return { ...(await readOverview(sql)), bib }
      }),

    remove: (raceId) =>
      storage.erase(({ sql }) =>
        inTransaction(sql, async () => {
          await deleteRace(sql, raceId)
          await deleteOrphanedDrafts(sql)
          await recomputeBests(sql)
          return readOverview(sql)
        }),
      ),
  }
}
