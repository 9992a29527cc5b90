import JSZip from "jszip"
import { randomUUID } from "node:crypto"
import { readdirSync } from "node:fs"
import { readBackup } from "@/backup/readBackup"
import { wholeImage } from "@/utils/images/wholeImage"
import {
  contentsOf,
  editedBackup,
  launch,
  launchWith,
  launchWithSmallPhotos,
  sampleBackup,
  storedFiles,
} from "@testing/backupRig"
import { sourceOver } from "@testing/device"
import { seededRandom } from "@testing/seededRandom"
import { VARIED_RACES } from "@testing/variedRaces"

const PLAIN = sampleBackup("same/plain.zip")
const DEFLATED = sampleBackup("same/deflated-manifest-last.zip")
const UNSUPPORTED = "This backup isn't supported"
const DIRECTORY_FIELDS = { flags: 8, method: 10, size: 24 }

let app, before
beforeAll(async () => {
  app = await launchWith(VARIED_RACES)
  before = contentsOf(app.device)
})

const expectRefusal = async (bytes, reason) => {
  expect(await app.importFile(bytes, "replace")).toEqual({
    stage: "failed",
    title: UNSUPPORTED,
    reason: expect.stringContaining(reason),
  })
  expect(contentsOf(app.device)).toEqual(before)
  expect(app.device.backupPicker.copies).toEqual([])
}

/** The archive, with a false figure in its directory for the last entry whose path starts so. */
const misstated = (archive, pathStart, field, value) => {
  const bytes = Buffer.from(archive)
  const record = bytes.lastIndexOf(pathStart) - 46
  bytes.writeUIntLE(value, record + DIRECTORY_FIELDS[field], field === "size" ? 4 : 2)
  return bytes
}

const CAUSES = {
  "cut-short.zip": "cut short",
  "empty.zip": "The file is empty",
  "file-name-with-path.zip": "folder part",
  "impossible-date.zip": "The date isn't a real day",
  "link-not-http.zip": "must start with http:// or https://",
  "newer-version.zip": "newer version",
  "no-manifest.zip": "no manifest.json",
  "other-format.zip": "wasn't made by Bib Wall",
  "plain-text.txt": "isn't a zip archive",
  "unknown-runner.zip": "The runner of",
}

test.each(readdirSync("testing/backups/refused"))("%s is refused with its cause", (name) =>
  expectRefusal(sampleBackup(`refused/${name}`), CAUSES[name]),
)

const pngOfSize = async (zip, name, width, height) => {
  const bytes = await zip.file(`images/${name}`).async("nodebuffer")
  bytes.writeUInt32BE(width, 16)
  bytes.writeUInt32BE(height, 20)
  zip.file(`images/${name}`, bytes)
}

test.each([
  ["Race 2, “Castle Park 10K”: Its id is used twice.", ({ races }) => (races[1].id = races[0].id)],
  ["Runner 2, “Zoë”: Its id is used twice.", ({ runners }) => (runners[1].id = runners[0].id)],
  ["Image 2: Its id is used twice.", ({ images }) => (images[1].id = images[0].id)],
  ["or has another image", ({ images }) => (images[1].raceId = images[0].raceId)],
  ["Its race isn't in the backup", ({ races }) => races.pop()],
  ["Race 1: Its name field is missing.", ({ races }) => delete races[0].name],
  ["Its createdAt field isn't written like 2026-12-01T10:00:00Z.", ({ races }) => (races[0].createdAt = "2026-12-01 10:00")],
  ["isn't a real day, written like 2023-04-02.", ({ races }) => (races[0].date = "02/04/2023")],
  ["Its runnerId field isn't a UUID.", ({ races }) => (races[0].runnerId = "7")],
  ["Its distanceMeters field isn't of type number.", ({ races }) => (races[0].distanceMeters = "42195")],
  ["Its courseType field isn't one of ROAD, TRAIL,", ({ races }) => (races[0].courseType = "BEACH")],
  ["at most 80 characters", ({ races }) => (races[0].name = "x".repeat(81))],
  ["Placement can't be higher", ({ races }) => (races[0].placement = 9999)],
  ["doesn't match its preset", ({ races }) => (races[0].distanceMeters = 5000)],
  ["Race 1: It isn't a record.", ({ races }) => (races[0] = null)],
  ["The manifest: Its races field is missing.", (manifest) => delete manifest.races],
  ["A photo needs a file name", ({ images }) => (images[0].fileName = null)],
  ["four points inside the photo", ({ images }) => (images[1].corners = [[0, 0]])],
  ["larger than 16 megapixels", ({ images }, zip) => pngOfSize(zip, images[0].fileName, 4001, 4000)],
  ["more than 20,000 races", (manifest) => (manifest.races = Array(20_001).fill(0))],
])("refuses with: %s", async (reason, edit) => expectRefusal(await editedBackup(PLAIN, edit), reason))

test.each([
  ["larger than 64 MB", "manifest.json", "size", 64e6 + 1],
  ["larger than 32 MB", "images/", "size", 32e6 + 1],
  ["unpacks to more than its stated size", "manifest.json", "size", 1000],
  ["is damaged", "manifest.json", "size", 100_000],
  ["password", "manifest.json", "flags", 1],
  ["zip it again with Deflate", "manifest.json", "method", 12],
])("refuses an entry with: %s", (reason, ...change) => expectRefusal(misstated(DEFLATED, ...change), reason))

test.each([
  ["size", 1000],
  ["flags", 1],
  ["method", 12],
])("a wrong %s in one photo's entry costs only that photo", async (...change) => {
  const result = await (await launch()).importFile(misstated(DEFLATED, "images/", ...change))
  expect(result).toMatchObject({ damagedPhotoCount: 1, report: { addedBibs: 7, rescued: [{ rescue: "classic" }] } })
})

test("no flipped bit in one photo's entry in the directory costs more than that photo", async () => {
  const start = PLAIN.lastIndexOf("PK\x01\x02", PLAIN.lastIndexOf("images/7178d209"), "latin1")
  const costs = new Set()
  for (let bit = 0; bit < 8 * 50; bit += 3) {
    const flipped = Buffer.from(PLAIN)
    flipped[start + (bit >> 3)] ^= 1 << (bit % 8)
    const { races, damagedRaceIds } = await readBackup(sourceOver(flipped), async () => undefined)
    costs.add(`${damagedRaceIds.length} of ${races.length}`)
  }
  expect([...costs].sort()).toEqual(["0 of 7", "1 of 7"])
})

test("refuses a small archive whose bibs would fill more than 4 GiB", async () => {
  const nameOneFileOften = (manifest) => {
    const { fileName } = manifest.images[5]
    manifest.races = Array.from({ length: 135 }, () => ({ ...manifest.races[0], id: randomUUID() }))
    manifest.images = manifest.races.map(({ id }) => ({ ...manifest.images[0], id, raceId: id, fileName }))
  }
  const archive = await editedBackup(PLAIN, nameOneFileOften, "DEFLATE")
  await expectRefusal(misstated(archive, "images/7178d209", "size", 32e6), "more than 4 GiB")
})

test("refuses a file of 4 GiB without reading it", async () => {
  await expect(readBackup({ size: 2 ** 32 }, async () => undefined)).rejects.toMatchObject({
    reason: "It holds more than 4 GiB.",
  })
})

test("refuses a manifest that isn't JSON, and an archive of several backups", async () => {
  const zipOf = (...paths) => paths.reduce((zip, path) => zip.file(path, "{"), new JSZip()).generateAsync({ type: "nodebuffer" })
  await expectRefusal(await zipOf("manifest.json"), "isn't JSON")
  await expectRefusal(await zipOf("a/manifest.json", "b/manifest.json"), "several backups")
})

test.each(["STORE", "DEFLATE"])(
  "a cut or corrupted archive (%s) ends in a refusal, the right data or a rescue that says what it lost",
  async (compression) => {
    const source = await launchWithSmallPhotos({ races: VARIED_RACES.races.slice(0, 2) })
    const [{ bytes: exported }] = await source.exportFiles()
    const whole = compression === "STORE" ? exported : await editedBackup(exported, () => undefined, compression)
    const rightData = contentsOf(source.device)
    const random = seededRandom(42195)
    const below = (end) => Math.floor(random() * end)
    // Half of the damage lands in the headers and the directory.
    const headers = [...whole.toString("latin1").matchAll(/PK[\x01\x03\x05]/g)].map(({ index }) => index)
    const place = () =>
      random() < 0.5 ? below(whole.length) : Math.min(headers[below(headers.length)] + below(90), whole.length - 1)
    const damages = [
      (bytes, at) => bytes.subarray(0, at),
      (bytes, at) => bytes.subarray(at),
      (bytes, at) => Buffer.concat([bytes.subarray(0, at), bytes.subarray(at + 1 + below(200))]),
      (bytes, at) => bytes.fill(bytes[at] ^ (1 << below(8)), at, at + 1),
      (bytes, at) => bytes.fill(below(2) * 0xff, at, Math.min(at + 1 + below(8), bytes.length)),
    ]

    // A thumbnail may have been made again.
    const imagesOf = ({ images }, lostIds) =>
      images.filter(({ raceId }) => !lostIds.includes(raceId)).map(({ thumbnailFileName, ...image }) => image)

    const outcomes = { whole: 0, rescued: 0, refused: 0 }
    // A refusal leaves the device empty, so it serves again.
    let target = await launch()
    for (let round = 0; round < 400; round++) {
      const damaged = damages[round % damages.length](Buffer.from(whole), place())
      const { stage, title, report, damagedPhotoCount = 0 } = await target.importFile(damaged)
      const stored = contentsOf(target.device)
      outcomes[stage === "failed" ? "refused" : damagedPhotoCount > 0 ? "rescued" : "whole"] += 1
      if (stage === "failed") {
        expect([title, stored.races, stored.strayFiles]).toEqual([UNSUPPORTED, [], []])
        continue
      }
      const lostIds = report.rescued.map(({ race }) => race.id)
      expect(lostIds).toHaveLength(damagedPhotoCount)
      expect({ ...stored, images: imagesOf(stored, lostIds) }).toEqual({ ...rightData, images: imagesOf(rightData, lostIds) })
      expect([...storedFiles(target).values()].every(wholeImage)).toBe(true)
      target = await launch()
    }
    expect(Math.min(...Object.values(outcomes))).toBeGreaterThan(10)
  },
)
