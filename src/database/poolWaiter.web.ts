// A worker that answers once no other worker holds any of the files. Only a worker can ask for that kind of access.
type WorkerFileHandle = FileSystemFileHandle & { createSyncAccessHandle: () => Promise<{ close: () => void }> }

const PAUSE_MS = 50

const isHeld = (file: WorkerFileHandle): Promise<boolean | void> =>
  file.createSyncAccessHandle().then(
    (access) => access.close(),
    (error: Error) => error.name === "NoModificationAllowedError",
  )

self.onmessage = async ({ data: files }: MessageEvent<WorkerFileHandle[]>) => {
  for (const file of files) while (await isHeld(file)) await new Promise((resolve) => setTimeout(resolve, PAUSE_MS))
  self.postMessage(null)
}

export {}
