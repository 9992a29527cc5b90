import { openDatabaseAsync } from "expo-sqlite"
import type { Sql, SqlValue } from "@/database/connection"
import { prepareDatabaseFiles } from "@/database/prepareDatabaseFiles"

export const openDatabase = async (collectionName: string): Promise<Sql> => {
  await prepareDatabaseFiles()
  const database = await openDatabaseAsync(`${collectionName}.db`)

  // expo-sqlite's own shortcuts hide a failed statement's error behind the one that finalizing it then throws.
  const getAllAsync = async <Row>(source: string, values: SqlValue[]): Promise<Row[]> => {
    const statement = await database.prepareAsync(source)
    try {
      return await (await statement.executeAsync<Row>(values)).getAllAsync()
    } finally {
      await statement.finalizeAsync().catch(() => undefined)
    }
  }

  return {
    getAllAsync,
    runAsync: getAllAsync,
    execAsync: (statements) => database.execAsync(statements),
    closeAsync: () => database.closeAsync(),
  }
}
