export interface Throttled<T> {
  /** Passes the value on at once, or else when the pause is over, unless a newer one has come by then. */
  put: (value: T) => void
  /** Passes on a value that is waiting. */
  flush: () => void
  lastPassed: () => T | undefined
}

export const throttle = <T extends object>(take: (value: T) => void, pauseMs: number): Throttled<T> => {
  let waiting: T | undefined
  let passed: T | undefined
  let pause: ReturnType<typeof setTimeout> | undefined

  const flush = (): void => {
    clearTimeout(pause)
    pause = undefined
    if (!waiting) return
    passed = waiting
    waiting = undefined
    pause = setTimeout(flush, pauseMs)
    take(passed)
  }

  const put = (value: T): void => {
    waiting = value
    if (pause === undefined) flush()
  }
  return { put, flush, lastPassed: () => passed }
}
