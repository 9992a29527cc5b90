import type { PhotoIntake } from "@/files/contracts"
import type { WorkerAnswer } from "@/files/photoWorker.web"
import { PlainError } from "@/utils/failures"

// Started with the app, so that adding a bib needs no network.
const worker = new Worker(new URL("./photoWorker.web", window.location.href))

export const photoIntake: PhotoIntake = {
  prepare: async ({ uri }) => {
    const { port1, port2 } = new MessageChannel()
    worker.postMessage(uri, [port2])
    const { data } = await new Promise<MessageEvent<WorkerAnswer>>((resolve) => (port1.onmessage = resolve))
    port1.close()
    if ("photo" in data) return data.photo
    throw data.isPlain ? new PlainError(data.problem) : new Error(data.problem)
  },
  release: ({ uri }) => URL.revokeObjectURL(uri),
  // The browser reads a picked file where it is, and makes no copy.
  has: () => false,
  keepOnly: async () => undefined,
}
