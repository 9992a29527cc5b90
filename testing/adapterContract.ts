// What the services rely on from the files/ adapters. Jest runs it on the phones' twins, and Chromium on the browser's.

export const exerciseAdapters = async ({ disk, createShareFolder, readAddress }) => {
  const text = (bytes) => bytes && String.fromCharCode(...bytes)
  const bytesOf = (letters) => Uint8Array.from(letters, (letter) => letter.charCodeAt(0))
  await disk.claim()

  const folder = await disk.folder("contract")
  await folder.write("whole.jpg", bytesOf("a longer text"))
  await folder.write("whole.jpg", bytesOf("whole"))
  await folder.write("view.png", bytesOf("..view..").subarray(2, 6))
  await folder.write("empty", bytesOf(""))
  await folder.write("removed", bytesOf("removed"))
  await folder.remove("removed")
  await folder.remove("never there")
  const reopened = await disk.folder("contract")
  const names = ["whole.jpg", "view.png", "empty", "removed"]

  const shareFolder = createShareFolder("contract-shareFolder")
  await shareFolder.clear()
  const [kept, dropped] = [await shareFolder.create("kept.zip"), await shareFolder.create("dropped.zip")]
  for (const part of ["one ", "two"]) await Promise.all([kept, dropped].map((writer) => writer.write(bytesOf(part))))
  const outgoing = await kept.finish()
  await dropped.abandon()
  const sent = text(await readAddress(outgoing.uri))
  await shareFolder.clear()

  return {
    read: await Promise.all(names.map(async (name) => text(await reopened.read(name)))),
    sizes: await Promise.all(names.map((name) => reopened.size(name))),
    listed: (await reopened.list()).sort(),
    otherFolder: await (await disk.folder("another")).list(),
    shown: text(await readAddress(await reopened.locate("whole.jpg"))),
    hasRoom: (await disk.freeBytes()) > 0,
    outgoing: [outgoing.name, sent],
    afterClearing: await readAddress(outgoing.uri).then(text, () => "gone"),
  }
}

export const CONTRACT = {
  read: ["whole", "view", "", null],
  sizes: [5, 4, 0, null],
  listed: ["empty", "view.png", "whole.jpg"],
  otherFolder: [],
  shown: "whole",
  hasRoom: true,
  outgoing: ["kept.zip", "one two"],
  afterClearing: "gone",
}
