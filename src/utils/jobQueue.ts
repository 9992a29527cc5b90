export type Enqueue = <T>(job: () => Promise<T>) => Promise<T>

/** Jobs run one at a time, in order. One that fails doesn't stop the next, and the queue holds on to no result. */
export const createJobQueue = (): Enqueue => {
  let last: Promise<void> = Promise.resolve()
  const forget = (): void => undefined
  return (job) => {
    const outcome = last.then(job)
    last = outcome.then(forget, forget)
    return outcome
  }
}
