export type SqlValue = string | number | null

/** The part of expo-sqlite's database that the app uses. */
export interface Sql {
  execAsync: (statements: string) => Promise<void>
  getAllAsync: <Row>(statement: string, values: SqlValue[]) => Promise<Row[]>
  runAsync: (statement: string, values: SqlValue[]) => Promise<unknown>
  closeAsync: () => Promise<void>
}

/** Unlike expo-sqlite's helper, this keeps the first error: on a full disk SQLite has already rolled back. */
export const inTransaction = async <T>(sql: Sql, work: () => Promise<T>): Promise<T> => {
  try {
    await sql.execAsync("BEGIN")
    const result = await work()
    await sql.execAsync("COMMIT")
    return result
  } catch (error) {
    await sql.execAsync("ROLLBACK").catch(() => undefined)
    throw error
  }
}
