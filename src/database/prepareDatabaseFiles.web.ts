import { openOriginFolder } from "@/files/originFiles.web"

const POOL_FOLDER = "expo-sqlite"
const POOL_SIZE = 6

/**
 * expo-sqlite keeps databases in a pool of files, and fills it only when it is empty. So a first launch that is cut short
 * would leave it too small for good. It takes in any empty file that it finds there.
 */
export const prepareDatabaseFiles = async (): Promise<void> => {
  const pool = await openOriginFolder(POOL_FOLDER)
  const { length } = await Array.fromAsync(pool.keys())
  for (let count = length; count > 0 && count < POOL_SIZE; count++)
    await pool.getFileHandle(crypto.randomUUID(), { create: true })
}
