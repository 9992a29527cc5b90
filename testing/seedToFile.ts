// Usage: node scripts/run.mjs testing/seedToFile.ts PLAN_JSON FILE
import { renameSync, writeFileSync } from "node:fs"
import { serialize } from "node:v8"
import { createTestDevice } from "@testing/device"
import { seedCollection } from "@testing/seeder"

const [plan, file] = process.argv.slice(2)
const device = createTestDevice()

seedCollection(device, JSON.parse(plan)).then(async (services) => {
  await services.collection.load()
  const [database] = device.storage.databases.values()
  writeFileSync(
    `${file}.${process.pid}`,
    serialize({ database: database.export(), images: device.storage.folders.get("bibwall-1-images") }),
  )
  renameSync(`${file}.${process.pid}`, file)
})
