// Reads and writes what the web build stores, from a blank page of the same origin.
import { execFileSync } from "node:child_process"
import { createHash } from "node:crypto"
import { existsSync, mkdirSync, readdirSync, readFileSync } from "node:fs"
import { dirname, resolve } from "node:path"
import { deserialize } from "node:v8"
import loadSqlJs from "sql.js"

const SEED_CACHE = ".cache/seeds"
const COLLECTION = "bibwall-1"

// expo-sqlite keeps each database in a file with a random name, behind a header that holds its real one.
const findDatabase = `async (collection, ending = ".db") => {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite")
  for await (const handle of pool.values()) {
    if ((await (await handle.getFile()).slice(0, 512).text()).includes(collection + ending + "\\0")) return handle
  }
}`
const HEADER_BYTES = 4096

export const leaveApp = async (page, origin = page.url()) => {
  await page.goto(new URL("/metadata.json", origin).href)
  await page.evaluate(() => navigator.locks.request("bibwall", () => undefined))
}

const versions = new Map()

/** A seed is kept between runs, until the code that could have made it changes. */
const versionOf = (project) => {
  if (!versions.has(project)) {
    const hash = createHash("sha1").update(readFileSync(resolve(project, "package-lock.json")))
    for (const folder of ["src", "testing"].map((name) => resolve(project, name)))
      for (const file of readdirSync(folder, { recursive: true }).sort())
        if (/\.(ts|js)$/.test(file)) hash.update(readFileSync(resolve(folder, file)))
    versions.set(project, hash.digest("hex"))
  }
  return versions.get(project)
}

/** See seedCollection for the plan. The code in the `project` folder stores it, so that an older release can open it. */
export const seeded = (plan, project = ".") => {
  const file = resolve(project, SEED_CACHE, versionOf(project), createHash("sha1").update(JSON.stringify(plan)).digest("hex"))
  mkdirSync(dirname(file), { recursive: true })
  if (!existsSync(file))
    execFileSync(process.execPath, ["scripts/run.mjs", "testing/seedToFile.ts", JSON.stringify(plan), file], {
      cwd: project,
      stdio: "inherit",
    })
  return deserialize(readFileSync(file))
}

/** In place of the one that is there. */
export const writeDatabase = (page, bytes) =>
  page.evaluate(
    async ([finder, collection, position, base64]) => {
      const handle = await eval(finder)(collection)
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
    [findDatabase, COLLECTION, HEADER_BYTES, Buffer.from(bytes).toString("base64")],
  )

export const writeImages = async (page, images) => {
  const files = [...images]
  for (let start = 0; start < files.length; start += 200) {
    const batch = files.slice(start, start + 200).map(([name, bytes]) => [name, Buffer.from(bytes).toString("base64")])
    await page.evaluate(
      async ([collection, encoded]) => {
        const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(`${collection}-images`, { create: true })
        await Promise.all(
          encoded.map(async ([name, base64]) => {
            const stream = await (await folder.getFileHandle(name, { create: true })).createWritable()
            await stream.write(Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)))
            await stream.close()
          }),
        )
      },
      [COLLECTION, batch],
    )
  }
}

const readPoolHeaders = async (size) => {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite")
  return Array.fromAsync(pool.values(), async (handle) =>
    String.fromCharCode(...new Uint8Array(await (await handle.getFile()).slice(0, size).arrayBuffer())),
  )
}

const createMissingPool = async (headers) => {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite", { create: true })
  if (!(await pool.keys().next()).done) return
  for (const [index, header] of headers.entries()) {
    const stream = await (await pool.getFileHandle(`planted-${index}`, { create: true })).createWritable()
    await stream.write(Uint8Array.from(header, (character) => character.charCodeAt(0)))
    await stream.close()
  }
}

let poolHeaders

/**
 * Stores a collection where the app will find it, and leaves the page outside the app. `launch` is called once in a process,
 * to learn how expo-sqlite lays out its files.
 */
export const plant = async (page, origin, { database, images }, launch) => {
  if (!poolHeaders) await launch()
  await leaveApp(page, origin)
  poolHeaders ??= await page.evaluate(readPoolHeaders, HEADER_BYTES)
  await page.evaluate(createMissingPool, poolHeaders)
  await writeDatabase(page, database)
  await writeImages(page, images)
}

const readDatabaseFile = async (page, collection) =>
  Buffer.from(
    await page.evaluate(
      async ([finder, name, start]) => {
        const bytes = new Uint8Array(await (await (await eval(finder)(name)).getFile()).slice(start).arrayBuffer())
        return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""))
      },
      [findDatabase, collection, HEADER_BYTES],
    ),
    "base64",
  )

/** Between transactions, the journal starts with zeros. Only an app that holds its lock can finish one. */
const isCommitting = (page, collection) =>
  page.evaluate(
    async ([finder, name, start]) => {
      const journal = (await navigator.locks.query()).held.length > 0 && (await eval(finder)(name, ".db-journal"))
      return journal && new Uint8Array(await (await journal.getFile()).slice(start, start + 1).arrayBuffer())[0] > 0
    },
    [findDatabase, collection, HEADER_BYTES],
  )

/** The app tidies after each change. A copy counts once the file has stayed the same across two reads, with no commit under way. */
export const readDatabase = async (page, collection = COLLECTION) => {
  const read = () =>
    isCommitting(page, collection)
      .then((isBusy) => (isBusy ? null : readDatabaseFile(page, collection)))
      .catch((error) => (/NotReadableError/.test(error.message) ? null : Promise.reject(error)))
  let earlier = await read()
  for (;;) {
    const later = await read()
    if (later && earlier?.equals(later)) return later
    earlier = later
  }
}

export const readRows = async (page, query) => {
  const statement = new (await loadSqlJs()).Database(await readDatabase(page)).prepare(query)
  const rows = []
  while (statement.step()) rows.push(statement.getAsObject())
  return rows
}

export const listImages = (page) =>
  page.evaluate(
    async (collection) =>
      Array.fromAsync((await (await navigator.storage.getDirectory()).getDirectoryHandle(`${collection}-images`)).keys()),
    COLLECTION,
  )

export const readImage = async (page, fileName) =>
  Buffer.from(
    await page.evaluate(
      async ([collection, name]) => {
        const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(`${collection}-images`)
        const bytes = new Uint8Array(await (await (await folder.getFileHandle(name)).getFile()).arrayBuffer())
        return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""))
      },
      [COLLECTION, fileName],
    ),
    "base64",
  )

export const removeImage = (page, fileName) =>
  page.evaluate(
    async ([collection, name]) =>
      (await (await navigator.storage.getDirectory()).getDirectoryHandle(`${collection}-images`)).removeEntry(name),
    [COLLECTION, fileName],
  )
