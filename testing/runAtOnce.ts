/** Runs staged work to its end, without the pauses that the app gives it. */
export const runAtOnce = <T>(stages: Generator<void, T>): T => {
  for (;;) {
    const stage = stages.next()
    if (stage.done) return stage.value
  }
}
