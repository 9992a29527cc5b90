import type { Device } from "@/services/device"
import { openShelf, sweepFiles, type Shelf } from "@/services/shelf"
import { currentShelfNumber, makeCurrent, shelfName } from "@/services/shelfMarkers"
import { NOT_ENOUGH_SPACE, PlainError, saysDiskIsFull, StartupError } from "@/utils/failures"
import { createJobQueue } from "@/utils/jobQueue"

const DAMAGED_DATABASE = /malformed|not a database|SQLITE_CORRUPT|SQLITE_NOTADB/i

// A write that fails with less than this free failed for lack of space, whatever language its message is in.
const NEARLY_FULL_BYTES = 16 * 2 ** 20

type Job<T> = (shelf: Shelf) => Promise<T>

/** The one door to the stored collection. Jobs run one at a time, in order. */
export interface Vault {
  read: <T>(job: Job<T>) => Promise<T>
  /** Afterwards, whether the job succeeded or not, the files that it left unclaimed or released are deleted. */
  change: <T>(job: Job<T>) => Promise<T>
  /**
   * Runs the job on the next shelf, which takes the current one's place only once the job has succeeded.
   * The shelf that is set aside isn't touched. The next one may hold what an interrupted job left.
   */
  startAfresh: <T>(job: Job<T>) => Promise<T>
  locate: (fileName: string) => string | Promise<string>
}

export const createVault = (device: Device): Vault => {
  let shelf: Shelf | undefined
  const enqueue = createJobQueue()

  // A failed sweep loses nothing: its names stay recorded for the next one.
  const sweep = (): Promise<void> => enqueue(async () => shelf && sweepFiles(shelf)).catch(() => undefined)

  const open = async (): Promise<Shelf> => {
    await device.disk.claim()
    shelf = await openShelf(device, shelfName(await currentShelfNumber(device.disk)))
    void sweep()
    // Archives from an earlier run, which can be as large as the whole collection.
    void enqueue(() => Promise.allSettled([device.outboxes.backups.clear(), device.inbox.clear()]))
    return shelf
  }

  const nameTheCause = async (error: unknown): Promise<unknown> => {
    if (error instanceof PlainError) return error
    if (DAMAGED_DATABASE.test(String(error))) return new StartupError("damaged")
    const isFull = saysDiskIsFull(error) || (await device.disk.freeBytes()) < NEARLY_FULL_BYTES
    return isFull ? new PlainError(NOT_ENOUGH_SPACE) : error
  }

  const explained = <T>(step: () => Promise<T>): Promise<T> =>
    enqueue(() =>
      step().catch(async (error: unknown) => {
        throw await nameTheCause(error)
      }),
    )

  const read = <T>(job: Job<T>): Promise<T> => explained(async () => job(shelf ?? (await open())))

  const fillShelf = async <T>(number: number, job: Job<T>): Promise<T> => {
    const next = await openShelf(device, shelfName(number)).catch(async (error: unknown) => {
      if ((await nameTheCause(error)) instanceof StartupError) return null
      throw error
    })
    // That one is damaged too, and is passed over.
    if (!next) return fillShelf(number + 1, job)

    let unused: Shelf | undefined = next
    try {
      await sweepFiles(next)
      const result = await job(next)
      await makeCurrent(device.disk, number)
      unused = shelf
      shelf = next
      return result
    } finally {
      await sweepFiles(next).catch(() => undefined)
      await unused?.sql.closeAsync().catch(() => undefined)
    }
  }

  return {
    read,
    change: (job) => {
      const result = read(job)
      void sweep()
      return result
    },
    startAfresh: (job) => explained(async () => fillShelf((await currentShelfNumber(device.disk)) + 1, job)),
    locate: (fileName) => {
      if (!shelf) throw new Error("The collection isn't open yet.")
      return shelf.images.locate(fileName)
    },
  }
}
