/** Told the fraction of a job that is done, from 0 to 1. The job waits for it. */
export type Progress = (fraction: number) => Promise<void>

const REPORT_EVERY_MS = 100

/** On phones file calls are synchronous, so the screen is only redrawn if a long job steps aside now and then. */
export const pacedProgress = (report: (fraction: number) => void): Progress => {
  let reportedAt = Date.now()
  return async (fraction) => {
    if (Math.abs(Date.now() - reportedAt) < REPORT_EVERY_MS) return
    report(fraction)
    await new Promise((resolve) => setTimeout(resolve))
    reportedAt = Date.now()
  }
}

/** The progress of one step, which fills that stretch of the whole. */
export const stretchOf =
  (progress: Progress, from: number, to: number): Progress =>
  (fraction) =>
    progress(from + (to - from) * fraction)

/** Works through the items one at a time, and reports after each. */
export const mapInTurn = async <Item, Result>(
  items: Item[],
  progress: Progress,
  work: (item: Item, index: number) => Result | Promise<Result>,
): Promise<Result[]> => {
  const results: Result[] = []
  for (const item of items) {
    results.push(await work(item, results.length))
    await progress(results.length / items.length)
  }
  return results
}
