import { recomputeBests } from "@/database/bestTable"
import { inTransaction } from "@/database/connection"
import { deleteRunnerRow, handOverRaces, hasRaces, putRunners, selectRunners } from "@/database/runnerTable"
import { readCollection, readOverview, type Collection, type Overview } from "@/services/collectionService"
import type { Device } from "@/services/device"
import type { CollectionStorage } from "@/services/storage/storage"
import type { Runner } from "@/types"
import { PlainError } from "@/utils/failures"
import { runnerSchema } from "@/utils/race/recordSchemas"
import { readRunnerName, type RunnerEntry } from "@/utils/race/runners"

export interface RunnerService {
  save: (entry: RunnerEntry) => Promise<Overview & { runner: Runner }>
  /** The heir takes over the races. Only a runner without any can go without one. */
  remove: (runnerId: string, heirId: string | null) => Promise<Collection>
}

export const createRunnerService = (device: Device, storage: CollectionStorage): RunnerService => ({
  save: (entry) =>
    storage.change(async ({ sql }) => {
      const runners = await selectRunners(sql)
      const stored = entry.id ? runners.find(({ id }) => id === entry.id) : { id: device.newId(), createdAt: device.now() }
      if (!stored) throw new PlainError("This runner has been deleted.")
      const { value: name, problem } = readRunnerName(entry, runners)
      if (problem) throw new PlainError(problem)
      const runner = runnerSchema.parse({ ...stored, name, color: entry.color })
      await putRunners(sql, [runner])
      return { ...(await readOverview(sql)), runner }
    }),

  remove: (runnerId, heirId) =>
    storage.erase(({ sql }) =>
      inTransaction(sql, async () => {
        if (await hasRaces(sql, runnerId)) {
          const heir = (await selectRunners(sql)).find(({ id }) => id === heirId && id !== runnerId)
          if (!heir) throw new PlainError("This runner still has races. Choose another runner to take them.")
          await handOverRaces(sql, runnerId, heir.id, device.now())
          await recomputeBests(sql)
        }
        await deleteRunnerRow(sql, runnerId)
        return readCollection(sql)
      }),
    ),
})
