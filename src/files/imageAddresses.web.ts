interface Request {
  path: [folder: string, file: string]
  answer: (address: string | null) => void
}

const reader = new Worker(new URL("./imageReader.web", window.location.href))
const waiting: Request[] = []

// Each address points at a file on disk and holds none of its bytes. A name is never used for a second file.
const known = new Map<string, string>()

const askReader = (): void => {
  const batch = waiting.splice(0)
  const { port1, port2 } = new MessageChannel()
  port1.onmessage = ({ data }: MessageEvent<(string | null)[]>) => {
    port1.close()
    batch.forEach(({ answer }, index) => answer(data[index]))
  }
  reader.postMessage(
    batch.map(({ path }) => path),
    [port2],
  )
}

/** What is asked for during one render goes to the reader together, and comes back together. */
export const findImageAddress = (folder: string, file: string): string | Promise<string> =>
  known.get(file) ??
  new Promise((resolve, reject) => {
    const answer: Request["answer"] = (address) => {
      if (!address) return reject(new Error(`${file} is missing.`))
      known.set(file, address)
      resolve(address)
    }
    if (waiting.push({ path: [folder, file], answer }) === 1) queueMicrotask(askReader)
  })
