// Files are expo-file-system's own in-memory stand-in, and Android's providers are ours.
// So these tests show which calls are made, and not that a phone takes them.
import { getDocumentAsync } from "expo-document-picker"
import { Directory, File, Paths } from "expo-file-system"
import { copyAsync } from "expo-file-system/legacy"
import { Platform } from "react-native"
import { backupPicker } from "@/files/backupPicker"

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }))

const fileWith = (content, ...path) => {
  const file = new File(...path)
  file.create({ intermediates: true, overwrite: true })
  file.write(content)
  return file
}

beforeEach(() => jest.replaceProperty(Platform, "OS", "android"))
afterEach(() => jest.restoreAllMocks())

test("a backup from a provider that streams, and so reports no size, is read to its end", async () => {
  const { uri } = fileWith("", Paths.document, "streamed.zip")
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri }] })
  copyAsync.mockImplementationOnce(async ({ from, to }) => new File(to).write(from === uri ? "0123456789" : ""))
  const source = await backupPicker.pick()
  expect([source.size, String.fromCharCode(...(await source.read(7, 3)))]).toEqual([10, "789"])
})

describe("saving to a folder", () => {
  const bytes = new Uint8Array(2 ** 22 + 3).fill(7, -5)
  const saveInto = async (folderName) => {
    const folder = new Directory(Paths.document, folderName)
    folder.create()
    const { uri } = fileWith(bytes, Paths.cache, "outgoing.zip")
    jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(folder)
    const save = await backupPicker.pickFolder()
    return { folder, save: () => save({ name: "backup.zip", uri }, async () => undefined) }
  }

  test("copies the whole file, in steps", async () => {
    const { folder, save } = await saveInto("roomy")
    await save()
    expect(Buffer.compare(await new File(folder, "backup.zip").bytes(), bytes)).toBe(0)
  })

  test("leaves no half of a file where the folder loses bytes without a word", async () => {
    const { folder, save } = await saveInto("lossy")
    jest.spyOn(File.prototype, "write").mockImplementationOnce(() => undefined)
    await expect(save()).rejects.toThrow("didn't take the whole file")
    expect(folder.list()).toEqual([])
  })

  test("takes Cancel as no error, and any other failure as one", async () => {
    const pick = jest.spyOn(Directory, "pickDirectoryAsync")
    pick.mockRejectedValueOnce({ code: "ERR_PICKER_CANCELLED" }).mockRejectedValueOnce(new Error("No activity"))
    expect(await backupPicker.pickFolder()).toBeNull()
    await expect(backupPicker.pickFolder()).rejects.toThrow("No activity")
  })
})
