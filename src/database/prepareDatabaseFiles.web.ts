import { openOriginFolder } from "@/files/originFiles.web"

const POOL_FOLDER = "expo-sqlite"
const POOL_SIZE = 6

const waiter = new Worker(new URL("./poolWaiter.web", window.location.href))

const preparePool = async (): Promise<void> => {
  const pool = await openOriginFolder(POOL_FOLDER)
  const files = await Array.fromAsync(pool.values())

  // A page that has closed gives up its lock at once, but its busy worker holds these files for a moment longer.
  waiter.postMessage(files)
  await new Promise((resolve) => (waiter.onmessage = resolve))
  waiter.terminate()

  // expo-sqlite fills its pool only when that is empty, so a first launch that is cut short would leave it too small for good.
  for (let count = files.length; count > 0 && count < POOL_SIZE; count++)
    await pool.getFileHandle(crypto.randomUUID(), { create: true })
}

let preparing: Promise<void> | undefined

/** expo-sqlite keeps databases in a pool of files, and takes in any empty file that it finds there. */
export const prepareDatabaseFiles = (): Promise<void> => (preparing ??= preparePool())
