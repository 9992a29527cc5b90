// A worker that gives stored images an address. On the page's own thread, a screenful takes longer than drawing it.
const folders = new Map<string, Promise<FileSystemDirectoryHandle>>()

const addressOf = async ([folderName, fileName]: [string, string]): Promise<string> => {
  const folder = folders.get(folderName) ?? navigator.storage.getDirectory().then((root) => root.getDirectoryHandle(folderName))
  folders.set(folderName, folder)
  return URL.createObjectURL(await (await (await folder).getFileHandle(fileName)).getFile())
}

self.onmessage = async ({ data, ports: [reply] }: MessageEvent<[string, string][]>) =>
  reply.postMessage(await Promise.all(data.map((path) => addressOf(path).catch(() => null))))

export {}
