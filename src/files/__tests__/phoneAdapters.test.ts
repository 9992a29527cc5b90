// Files are expo-file-system's own in-memory stand-in. The pickers and the share sheets are ours,
// so those tests show which calls are made, and not that a phone takes them.
import { isRunningInExpoGo } from "expo"
import { getDocumentAsync } from "expo-document-picker"
import { Directory, File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { Platform } from "react-native"
import Share from "react-native-share"
import { disk } from "@/files/disk"
import { startFile } from "@/files/fileWriter"
import { backupPicker } from "@/files/backupPicker"
import { createShareFolder } from "@/files/shareFiles"
import { CONTRACT, exerciseAdapters } from "@testing/adapterContract"

jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: jest.fn() }))
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }))
jest.mock("expo-file-system/legacy", () => ({ getFreeDiskStorageAsync: async () => 7e9 }))
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))
jest.mock("react-native-share", () => ({ __esModule: true, default: { open: jest.fn() } }))

const fileWith = (text, ...path) => {
  const file = new File(...path)
  file.create({ intermediates: true, overwrite: true })
  file.write(text)
  return file
}

beforeEach(() => jest.clearAllMocks())

test("the phones' adapters keep the contract", async () => {
  expect(await exerciseAdapters({ disk, createShareFolder, readAddress: async (uri) => new File(uri).bytes() })).toEqual(CONTRACT)
})

test("free space includes what iOS would purge", async () => {
  expect(Paths.availableDiskSpace).not.toBe(7e9)
  expect(await disk.freeBytes()).toBe(7e9)
})

test("a write that the system cuts short is a full disk", () => {
  const writer = startFile({ create: () => undefined, open: () => ({ writeBytes: () => undefined, size: 3 }) })
  expect(() => writer.write(new Uint8Array(4))).toThrow("Not enough space")
})

describe("sharing", () => {
  const pages = ["file:///cache/1.jpg", "file:///cache/2.jpg"].map((uri) => ({ uri, name: uri.slice(-5) }))

  test("several pages reach one sheet, which may be closed without an error", async () => {
    await createShareFolder("pages").share(pages, "image/jpeg")
    expect(Share.open.mock.calls).toEqual([[{ urls: pages.map(({ uri }) => uri), type: "image/jpeg", failOnCancel: false }]])
    expect(shareAsync).not.toHaveBeenCalled()
  })

  test.each([
    ["a single file", 1, false],
    ["each page in Expo Go", 2, true],
  ])("%s goes through expo-sharing", async (_, count, isExpoGo) => {
    isRunningInExpoGo.mockReturnValueOnce(isExpoGo)
    await createShareFolder("pages").share(pages.slice(0, count), "image/jpeg")
    expect(shareAsync.mock.calls).toEqual(pages.slice(0, count).map(({ uri }) => [uri, { mimeType: "image/jpeg" }]))
    isRunningInExpoGo.mockReset()
  })
})

test.each([
  ["ios", "the picker's own copy goes", false],
  ["android", "the person's file stays", true],
])("on %s a picked backup is read in parts, and afterwards %s", async (system, _, isKept) => {
  const platform = jest.replaceProperty(Platform, "OS", system)
  const picked = fileWith("0123456789", Paths.document, "picked.zip")
  getDocumentAsync.mockResolvedValueOnce({ assets: null }).mockResolvedValueOnce({ assets: [{ uri: picked.uri }] })
  expect(await backupPicker.pick()).toBeNull()
  const source = await backupPicker.pick()
  expect([source.size, String.fromCharCode(...(await source.read(6, 3)), ...(await source.read(1, 2)))]).toEqual([10, "67812"])
  await backupPicker.clear()
  expect([picked.exists, new Directory(Paths.cache, "inbox").exists]).toEqual([isKept, false])
  platform.restore()
})
