import type { Sql, SqlValue } from "@/database/connection"

// Rows cross between SQLite and JavaScript as one JSON text, which is many times quicker than a call for each row.

const ROWS_PER_INSERT = 500

/** The arguments of json_object() for columns that keep their names. */
export const jsonFields = (table: string, columns: readonly string[]): string =>
  columns.map((column) => `'${column}', ${table}.${column}`).join(", ")

/** Runs a query whose single value is JSON. */
export const selectJson = async <T>(sql: Sql, expression: string, values: SqlValue[] = []): Promise<T> => {
  const [{ json }] = await sql.getAllAsync<{ json: string }>(`SELECT (${expression}) AS json`, values)
  return JSON.parse(json) as T
}

/** Inserts the rows, and updates those whose id is there already. */
export const putRows = async <Row>(
  sql: Sql,
  table: string,
  columns: readonly (keyof Row & string)[],
  rows: Row[],
): Promise<void> => {
  const statement = `
    INSERT INTO ${table} (${columns.join(", ")})
    SELECT ${columns.map((_, index) => `value ->> ${index}`).join(", ")} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${columns
      .filter((column) => column !== "id")
      .map((column) => `${column} = excluded.${column}`)
      .join(", ")}`
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const batch = rows.slice(start, start + ROWS_PER_INSERT).map((row) => columns.map((column) => row[column]))
    await sql.runAsync(statement, [JSON.stringify(batch)])
  }
}
