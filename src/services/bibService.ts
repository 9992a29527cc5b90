import { recomputeBests } from "@/database/bestTable"
import { inTransaction, type Sql } from "@/database/connection"
import { putImages, selectImage } from "@/database/imageTable"
import { deleteRace, putRaces, selectBib } from "@/database/raceTable"
import { putRunners, selectRunners } from "@/database/runnerTable"
import { rememberRunner } from "@/database/settingsTable"
import { imageFor } from "@/services/bibImages"
import { readOverview, readSettings, type Overview } from "@/services/collectionService"
import type { Device } from "@/services/device"
import { writeNewFiles, type Shelf } from "@/services/shelf"
import type { Vault } from "@/services/vault"
import theme from "@/theme"
import type { Artwork, Bib, Race, RaceEntry, Runner } from "@/types"
import { PlainError } from "@/utils/failures"
import { FIRST_RUNNER_NAME, raceRule } from "@/utils/recordRules"

export interface StoredBib extends Overview {
  bib: Bib
}

export interface BibService {
  add: (entry: RaceEntry, artwork: Artwork) => Promise<StoredBib>
  edit: (raceId: string, entry: RaceEntry) => Promise<StoredBib>
  replaceArtwork: (raceId: string, artwork: Artwork) => Promise<StoredBib>
  setFavorite: (raceId: string, isFavorite: boolean) => Promise<Bib>
  remove: (raceId: string) => Promise<Overview>
}

export const readBib = async (sql: Sql, raceId: string): Promise<Bib> => {
  const bib = await selectBib(sql, raceId)
  if (!bib) throw new PlainError("This bib has been deleted.")
  return bib
}

export const createBibService = (device: Device, vault: Vault): BibService => {
  /** Files first, then every row in one transaction. `alongside` adds rows to that transaction. */
  const store = async (
    shelf: Shelf,
    race: Race,
    artwork: Artwork | null,
    alongside?: () => Promise<void>,
  ): Promise<StoredBib> => {
    const { sql } = shelf
    const checkedRace = raceRule.parse(race)
    const made = artwork && (await imageFor(device, artwork, race, (await readSettings(sql)).unit))
    if (made) await writeNewFiles(shelf, made.files)

    return inTransaction(sql, async () => {
      await alongside?.()
      await putRaces(sql, [checkedRace])
      if (made)
        await putImages(sql, [{ ...made.image, raceId: race.id, id: (await selectImage(sql, race.id))?.id ?? device.newId() }])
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
    add: ({ details, runnerId }, artwork) =>
      vault.change(async (shelf) => {
        const runner = await runnerFor(shelf.sql, runnerId)
        const now = device.now()
        const race = { ...details, id: device.newId(), runnerId: runner.id, isFavorite: false, createdAt: now, updatedAt: now }
        return store(shelf, race, artwork, async () => {
          await putRunners(shelf.sql, [runner])
          await rememberRunner(shelf.sql, runner.id)
        })
      }),

    edit: (raceId, { details, runnerId }) =>
      vault.change(async (shelf) => {
        const stored = await readBib(shelf.sql, raceId)
        const runner = await runnerFor(shelf.sql, runnerId ?? stored.runnerId)
        const { style } = stored.front
        // A generated bib shows the details, so it is drawn again.
        return store(
          shelf,
          { ...stored, ...details, runnerId: runner.id, updatedAt: device.now() },
          style && { kind: "GENERATED", style },
        )
      }),

    replaceArtwork: (raceId, artwork) => vault.change(async (shelf) => store(shelf, await readBib(shelf.sql, raceId), artwork)),

    setFavorite: (raceId, isFavorite) =>
      vault.change(async ({ sql }) => {
        const bib = { ...(await readBib(sql, raceId)), isFavorite, updatedAt: device.now() }
        await putRaces(sql, [bib])
        return bib
      }),

    remove: (raceId) =>
      vault.change(({ sql }) =>
        inTransaction(sql, async () => {
          await deleteRace(sql, raceId)
          await recomputeBests(sql)
          return readOverview(sql)
        }),
      ),
  }
}
