import { randomUUID } from "node:crypto"
import { testFonts } from "@testing/fonts"

/** What outlasts a restart of the app: databases by collection name, and folders of files by name. */
export const emptyStorage = () => ({ databases: new Map(), folders: new Map() })

export const copyStorage = ({ databases, folders }) => ({
  databases: new Map([...databases].map(([name, database]) => [name, new globalThis.SqlJs.Database(database.export())])),
  folders: new Map([...folders].map(([name, files]) => [name, new Map(files)])),
})

const WRITING_STATEMENT = /^\s*(INSERT|UPDATE|DELETE|COMMIT|CREATE)/i

const sqlOver = (database, beforeWrite) => {
  const run = (statement, action) => {
    if (WRITING_STATEMENT.test(statement) || beforeWrite.isKilled()) beforeWrite(statement)
    return action()
  }
  return {
    execAsync: async (statements) => void run(statements, () => database.exec(statements)),
    runAsync: async (statement, values) => run(statement, () => database.run(statement, values)),
    getAllAsync: async (statement, values) => {
      const [{ columns, values: rows } = { columns: [], values: [] }] = run(statement, () => database.exec(statement, values))
      return rows.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])))
    },
    closeAsync: async () => undefined,
  }
}

const folderOver = (files, beforeWrite) => ({
  write: async (name, bytes) => {
    // A write that fails leaves half a file, as on a real disk.
    if (!beforeWrite.isKilled()) files.set(name, bytes.slice(0, bytes.length >> 1))
    beforeWrite(`write ${name}`)
    files.set(name, bytes)
  },
  read: async (name) => files.get(name) ?? null,
  size: async (name) => files.get(name)?.length ?? null,
  remove: async (name) => {
    beforeWrite(`remove ${name}`)
    files.delete(name)
  },
  list: async () => [...files.keys()],
  locate: (name) => `memory:${name}`,
})

export const sourceOver = (bytes) => ({
  size: bytes.length,
  read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
})

const createShareFolder = (beforeWrite, shared) => {
  const files = new Map()
  return {
    files,
    create: async (name) => {
      const chunks = []
      files.set(name, Buffer.alloc(0))
      return {
        write: async (bytes) => {
          beforeWrite(`append ${name}`)
          chunks.push(Buffer.from(bytes))
        },
        finish: async () => {
          beforeWrite(`finish ${name}`)
          files.set(name, Buffer.concat(chunks))
          return { name, uri: `memory:${name}` }
        },
        abandon: async () => void files.delete(name),
      }
    },
    share: async (outgoing) => {
      shared.push(outgoing.map(({ name }) => ({ name, bytes: files.get(name) })))
      return "saved"
    },
    clear: async () => files.clear(),
  }
}

/**
 * A device with real SQLite and real Skia, and its files in memory. A second device on the same storage is a restart.
 * `failAt(n)` makes the nth write from now fail; with `kill`, nothing works after it, as when the app dies.
 */
export const createTestDevice = (storage = emptyStorage(), overrides = {}) => {
  const fault = { countdown: Infinity, kills: false, hasStruck: false, message: "" }
  const isKilled = () => fault.hasStruck && fault.kills
  const beforeWrite = Object.assign(
    (what) => {
      if (!isKilled() && --fault.countdown !== 0) return
      fault.hasStruck = true
      throw new Error(`${fault.message} (${what.trim().slice(0, 40)})`)
    },
    { isKilled },
  )
  const shared = []
  const picks = []
  const released = []
  const copies = []
  let clock = Date.parse("2026-12-01T10:00:00.000Z")

  return {
    storage,
    fault,
    /** One entry for each time the share sheet opened, with the files that it got. */
    shared,
    /** The files that the person will choose, in turn. With none left, they cancel the picker. */
    picks,
    failAt: (countdown, { kill = false, message = "injected failure" } = {}) =>
      Object.assign(fault, { countdown, kills: kill, message }),

    openDatabase: async (name) => {
      // What a killed app left uncommitted is gone. The savepoint gives the rollback something to end in either case.
      storage.databases.get(name)?.exec?.("SAVEPOINT restart; ROLLBACK")
      const database = new globalThis.SqlJs.Database(storage.databases.get(name)?.export())
      storage.databases.set(name, database)
      return sqlOver(database, beforeWrite)
    },
    disk: {
      claim: async () => undefined,
      folder: async (name) => {
        if (!storage.folders.has(name)) storage.folders.set(name, new Map())
        return folderOver(storage.folders.get(name), beforeWrite)
      },
      freeBytes: async () => 2 ** 40,
    },
    backupPicker: {
      pick: async () => {
        if (picks.length === 0) return null
        copies.push(picks.shift())
        return sourceOver(copies.at(-1))
      },
      pickFolder: async () => null,
      clear: async () => void copies.splice(0),
      copies,
    },
    shareFolders: { pages: createShareFolder(beforeWrite, shared), backups: createShareFolder(beforeWrite, shared) },
    photoIntake: {
      // Scaling is the system's work, which tests reach through the browser. A source here carries its own images.
      prepare: async ({ image, preview = image, problem }) => (problem ? Promise.reject(problem) : { full: image, preview }),
      release: (source) => void released.push(source),
      has: () => false,
      keepOnly: async () => undefined,
      released,
    },
    fonts: async () => testFonts(),
    regionUnit: () => "KM",
    newId: randomUUID,
    now: () => new Date((clock += 1000)).toISOString(),
    ...overrides,
  }
}
