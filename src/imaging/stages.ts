/** About one frame. */
const TURN_MS = 12

/** Lets touches and renders through between stages. That takes a timer: a resolved promise would run before them. */
export const runInTurns = async <T>(stages: Generator<void, T>): Promise<T> => {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, 0))
    const turnEnd = Date.now() + TURN_MS
    do {
      const stage = stages.next()
      if (stage.done) return stage.value
    } while (Date.now() < turnEnd)
  }
}
