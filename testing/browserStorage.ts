// Reads and writes what the web build stores, from a blank page of the same origin.
import { execFileSync } from "node:child_process"
import { createHash } from "node:crypto"
import { existsSync, mkdirSync, readFileSync } from "node:fs"
import { deserialize } from "node:v8"
import loadSqlJs from "sql.js"

export const SEED_CACHE = ".cache/seeds"
const SHELF = "bibwall-1"

// expo-sqlite keeps each database in a file with a random name, behind a header that holds its real one.
const findDatabase = `async (shelf) => {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite")
  for await (const handle of pool.values()) {
    if ((await (await handle.getFile()).slice(0, 512).text()).includes(shelf + ".db\\0")) return handle
  }
}`
const HEADER_BYTES = 4096

export const leaveApp = async (page) => {
  await page.goto(new URL("/metadata.json", page.url()).href)
  await page.evaluate(() => navigator.locks.request("bibwall", () => undefined))
}

/** See seedCollection for the plan. */
export const seeded = (plan) => {
  const file = `${SEED_CACHE}/${createHash("sha1").update(JSON.stringify(plan)).digest("hex")}`
  mkdirSync(SEED_CACHE, { recursive: true })
  if (!existsSync(file))
    execFileSync(process.execPath, ["scripts/run.mjs", "testing/seedToFile.ts", JSON.stringify(plan), file], { stdio: "inherit" })
  return deserialize(readFileSync(file))
}

/** The app must have started once. */
export const writeDatabase = (page, bytes) =>
  page.evaluate(
    async ([finder, shelf, position, base64]) => {
      const handle = await eval(finder)(shelf)
      const data = await (await fetch(`data:;base64,${base64}`)).blob()
      // The app's worker lets go of the file a moment after its page has closed.
      for (let tries = 50; ; tries--) {
        try {
          const stream = await handle.createWritable({ keepExistingData: true })
          await stream.truncate(position)
          await stream.write({ type: "write", position, data })
          return await stream.close()
        } catch (error) {
          if (tries === 0) throw error
          await new Promise((resolve) => setTimeout(resolve, 100))
        }
      }
    },
    [findDatabase, SHELF, HEADER_BYTES, Buffer.from(bytes).toString("base64")],
  )

export const writeImages = async (page, images) => {
  const files = [...images]
  for (let start = 0; start < files.length; start += 200) {
    const batch = files.slice(start, start + 200).map(([name, bytes]) => [name, Buffer.from(bytes).toString("base64")])
    await page.evaluate(
      async ([shelf, encoded]) => {
        const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(`${shelf}-images`, { create: true })
        await Promise.all(
          encoded.map(async ([name, base64]) => {
            const stream = await (await folder.getFileHandle(name, { create: true })).createWritable()
            await stream.write(Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)))
            await stream.close()
          }),
        )
      },
      [SHELF, batch],
    )
  }
}

/** Replaces the collection of an app that has started once. The page is left outside the app. */
export const plant = async (page, { database, images }) => {
  await leaveApp(page)
  await writeDatabase(page, database)
  await writeImages(page, images)
}

export const readDatabase = async (page, shelf = SHELF) =>
  Buffer.from(
    await page.evaluate(
      async ([finder, name, start]) => {
        const bytes = new Uint8Array(await (await (await eval(finder)(name)).getFile()).slice(start).arrayBuffer())
        return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""))
      },
      [findDatabase, shelf, HEADER_BYTES],
    ),
    "base64",
  )

export const readRows = async (page, query) => {
  const statement = new (await loadSqlJs()).Database(await readDatabase(page)).prepare(query)
  const rows = []
  while (statement.step()) rows.push(statement.getAsObject())
  return rows
}

export const listImages = (page) =>
  page.evaluate(
    async (shelf) =>
      Array.fromAsync((await (await navigator.storage.getDirectory()).getDirectoryHandle(`${shelf}-images`)).keys()),
    SHELF,
  )

export const readImage = async (page, fileName) =>
  Buffer.from(
    await page.evaluate(
      async ([shelf, name]) => {
        const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(`${shelf}-images`)
        const bytes = new Uint8Array(await (await (await folder.getFileHandle(name)).getFile()).arrayBuffer())
        return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""))
      },
      [SHELF, fileName],
    ),
    "base64",
  )

export const removeImage = (page, fileName) =>
  page.evaluate(
    async ([shelf, name]) =>
      (await (await navigator.storage.getDirectory()).getDirectoryHandle(`${shelf}-images`)).removeEntry(name),
    [SHELF, fileName],
  )
