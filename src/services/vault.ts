import type { Device } from "@/services/device"
import { openShelf, sweepFiles, type Shelf } from "@/services/shelf"
import { NOT_ENOUGH_SPACE, PlainError, saysDiskIsFull, StartupError } from "@/utils/failures"

const SHELF_NAME = "bibwall-1"
const DAMAGED_DATABASE = /malformed|not a database|SQLITE_CORRUPT|SQLITE_NOTADB/i

// A write that fails with less than this free failed for lack of space, whatever language its message is in.
const NEARLY_FULL_BYTES = 16 * 2 ** 20

type Job<T> = (shelf: Shelf) => Promise<T>

/** The one door to the stored collection. Jobs run one at a time, in order. */
export interface Vault {
  read: <T>(job: Job<T>) => Promise<T>
  /** Afterwards, whether the job succeeded or not, the files that it left unclaimed or released are deleted. */
  change: <T>(job: Job<T>) => Promise<T>
  locate: (fileName: string) => string | Promise<string>
}

export const createVault = (device: Device): Vault => {
  let shelf: Shelf | undefined
  let queue: Promise<unknown> = Promise.resolve()

  const enqueue = <T>(step: () => Promise<T>): Promise<T> => {
    const result = queue.then(step)
    queue = result.catch(() => undefined)
    return result
  }

  // A failed sweep loses nothing: its names stay recorded for the next one.
  const sweep = (): Promise<void> => enqueue(async () => shelf && sweepFiles(shelf)).catch(() => undefined)

  const open = async (): Promise<Shelf> => {
    await device.disk.claim()
    shelf = await openShelf(device, SHELF_NAME)
    void sweep()
    return shelf
  }

  const nameTheCause = async (error: unknown): Promise<unknown> => {
    if (error instanceof PlainError) return error
    if (DAMAGED_DATABASE.test(String(error))) return new StartupError("damaged")
    const isFull = saysDiskIsFull(error) || (await device.disk.freeBytes()) < NEARLY_FULL_BYTES
    return isFull ? new PlainError(NOT_ENOUGH_SPACE) : error
  }

  const read = <T>(job: Job<T>): Promise<T> =>
    enqueue(async () => {
      try {
        return await job(shelf ?? (await open()))
      } catch (error) {
        throw await nameTheCause(error)
      }
    })

  return {
    read,
    change: (job) => {
      const result = read(job)
      void sweep()
      return result
    },
    locate: (fileName) => {
      if (!shelf) throw new Error("The collection isn't open yet.")
      return shelf.images.locate(fileName)
    },
  }
}
