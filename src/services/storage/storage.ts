import { rewriteDatabase, wipeJournal } from "@/database/reserveJournal"
import type { Device } from "@/services/device"
import { openCollectionFiles, requireSpace, sweepFiles, type CollectionFiles } from "@/services/storage/collectionFiles"
import { currentCollectionNumber, makeCurrent, collectionName } from "@/services/storage/collectionMarkers"
import { settleReplacedImages } from "@/services/storage/replacedImages"
import { NOT_ENOUGH_SPACE, PlainError, saysDiskIsFull, StartupError } from "@/utils/failures"
import { createJobQueue } from "@/utils/jobQueue"

const DAMAGED_DATABASE = /malformed|not a database|SQLITE_CORRUPT|SQLITE_NOTADB/i

// A write that fails with less than this free failed for lack of space, whatever language its message is in.
const NEARLY_FULL_BYTES = 16 * 2 ** 20

// What an upgrade may add to the database and its journal.
const UPGRADE_BYTES = 2e6

type Job<T> = (collection: CollectionFiles) => Promise<T>

/** The one door to the stored collection. Jobs run one at a time, in order. */
export interface CollectionStorage {
  /** Resolves when this is the only running copy of the app. Jobs wait for that. */
  claim: () => Promise<void>
  /** For a job that neither writes nor releases a file. */
  read: <T>(job: Job<T>) => Promise<T>
  /** Afterwards, whether the job succeeded or not, the files that it left unclaimed or released are deleted. */
  change: <T>(job: Job<T>) => Promise<T>
  /** A change that deletes what a person wrote, which must not stay readable in the database or its journal. */
  erase: <T>(job: Job<T>) => Promise<T>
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
  let clearing: Promise<unknown> | undefined

  // A failure loses nothing: a later call makes up for it, and a sweep's names stay recorded.
  const tidy = (job: Job<void>): void => void enqueue(async () => collection && job(collection)).catch(() => undefined)
  const sweep = (): void => tidy(sweepFiles)
  const wipe = (): void => tidy(({ sql }) => wipeJournal(sql))

  const isNearlyFull = async (): Promise<boolean> => (await device.disk.freeBytes()) < NEARLY_FULL_BYTES

  const nameTheCause = async (error: unknown): Promise<unknown> => {
    if (error instanceof PlainError) return error
    if (DAMAGED_DATABASE.test(String(error))) return new StartupError("damaged")
    const isFull = saysDiskIsFull(error) || (await isNearlyFull())
    return isFull ? new PlainError(NOT_ENOUGH_SPACE) : error
  }

  const open = async (): Promise<CollectionFiles> => {
    await device.disk.claim()
    // Archives from an earlier run can be as large as the whole collection. Only once, since a later one is this run's.
    await (clearing ??= Promise.allSettled([device.shareFolders.backups.clear(), device.backupPicker.clear()]))
    try {
      collection = await openCollectionFiles(device, collectionName(await currentCollectionNumber(device.disk)))
    } catch (error) {
      if (!((await nameTheCause(error)) instanceof StartupError)) await requireSpace(device.disk, UPGRADE_BYTES)
      throw error
    }
    // Where this fails, as on a full disk, both photos stay for the next start.
    await settleReplacedImages(collection).catch(() => undefined)
    sweep()
    wipe()
    return collection
  }

  const explained = <T>(step: () => Promise<T>): Promise<T> =>
    enqueue(() =>
      step().catch(async (error: unknown) => {
        throw await nameTheCause(error)
      }),
    )

  const read = <T>(job: Job<T>): Promise<T> => explained(async () => job(collection ?? (await open())))

  const change = <T>(job: Job<T>): Promise<T> => {
    const result = read(job)
    sweep()
    return result
  }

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
    claim: device.disk.claim,
    read,
    change,
    erase: (job) => {
      const result = change(job)
      tidy(async ({ sql }) => ((await isNearlyFull()) ? undefined : rewriteDatabase(sql)))
      wipe()
      return result
    },
    replaceCollection: (job) => explained(async () => fillCollection((await currentCollectionNumber(device.disk)) + 1, job)),
    locate: (fileName) => {
      if (!collection) throw new Error("The collection isn't open yet.")
      return collection.images.locate(fileName)
    },
  }
}
