import type { Device } from "@/services/device"
import { openCollectionFiles, sweepFiles, type CollectionFiles } from "@/services/storage/collectionFiles"
import { currentCollectionNumber, makeCurrent, collectionName } from "@/services/storage/collectionMarkers"
import { settleReplacedImages } from "@/services/storage/replacedImages"
import { NOT_ENOUGH_SPACE, PlainError, saysDiskIsFull, StartupError } from "@/utils/failures"
import { createJobQueue } from "@/utils/jobQueue"

const DAMAGED_DATABASE = /malformed|not a database|SQLITE_CORRUPT|SQLITE_NOTADB/i

// A write that fails with less than this free failed for lack of space, whatever language its message is in.
const NEARLY_FULL_BYTES = 16 * 2 ** 20

type Job<T> = (collection: CollectionFiles) => Promise<T>

/** The one door to the stored collection. Jobs run one at a time, in order. */
export interface CollectionStorage {
  read: <T>(job: Job<T>) => Promise<T>
  /** Afterwards, whether the job succeeded or not, the files that it left unclaimed or released are deleted. */
  change: <T>(job: Job<T>) => Promise<T>
  /**
   * Runs the job on the next collection, which takes the current one's place only once the job has succeeded.
   * The collection that is set aside isn't touched. The next one may hold what an interrupted job left.
   */
  replaceCollection: <T>(job: Job<T>) => Promise<T>
  locate: (fileName: string) => string | Promise<string>
}

export const createStorage = (device: Device): CollectionStorage => {
  let collection: CollectionFiles | undefined
  const enqueue = createJobQueue()

  // A failed sweep loses nothing: its names stay recorded for the next one.
  const sweep = (): Promise<void> => enqueue(async () => collection && sweepFiles(collection)).catch(() => undefined)

  const open = async (): Promise<CollectionFiles> => {
    await device.disk.claim()
    collection = await openCollectionFiles(device, collectionName(await currentCollectionNumber(device.disk)))
    // Where this fails, as on a full disk, both photos stay for the next start.
    await settleReplacedImages(collection).catch(() => undefined)
    void sweep()
    // Archives from an earlier run, which can be as large as the whole collection.
    void enqueue(() => Promise.allSettled([device.shareFolders.backups.clear(), device.backupPicker.clear()]))
    return collection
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

  const read = <T>(job: Job<T>): Promise<T> => explained(async () => job(collection ?? (await open())))

  const fillCollection = async <T>(number: number, job: Job<T>): Promise<T> => {
    const next = await openCollectionFiles(device, collectionName(number)).catch(async (error: unknown) => {
      if ((await nameTheCause(error)) instanceof StartupError) return null
      throw error
    })
    // That one is damaged too, and is passed over.
    if (!next) return fillCollection(number + 1, job)

    let unused: CollectionFiles | undefined = next
    try {
      await sweepFiles(next)
      const result = await job(next)
      await makeCurrent(device.disk, number)
      unused = collection
      collection = next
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
    replaceCollection: (job) => explained(async () => fillCollection((await currentCollectionNumber(device.disk)) + 1, job)),
    locate: (fileName) => {
      if (!collection) throw new Error("The collection isn't open yet.")
      return collection.images.locate(fileName)
    },
  }
}
