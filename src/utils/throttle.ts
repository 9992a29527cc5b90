export interface Throttled<T> {
  /** Passes the value on at once, or else when the pause is over, unless a newer one has come by then. */
  put: (value: T) => void
  /** Passes on a value that is waiting. */
  flush: () => void
  /** The value that was put last. */
  latest: () => T | undefined
}

export const throttle = <T>(take: (value: T) => void, pauseMs: number): Throttled<T> => {
  let latest: T
  let isWaiting = false
  let pause: ReturnType<typeof setTimeout> | undefined

  const flush = (): void => {
    clearTimeout(pause)
    pause = isWaiting ? setTimeout(flush, pauseMs) : undefined
    if (!isWaiting) return
    isWaiting = false
    take(latest)
  }

  const put = (value: T): void => {
    latest = value
    isWaiting = true
    if (pause === undefined) flush()
  }
  return { put, flush, latest: () => latest }
}
