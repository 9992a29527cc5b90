import { runInTurns } from "@/imaging/stages"

describe("runInTurns", () => {
  beforeEach(() => jest.useFakeTimers())
  afterEach(() => jest.useRealTimers())

  it("lets a waiting task run between two long stages", async () => {
    const events: string[] = []
    function* work(): Generator<void, string> {
      setTimeout(() => events.push("touch"), 0)
      events.push("first stage")
      jest.setSystemTime(Date.now() + 50)
      yield
      events.push("second stage")
      return "done"
    }

    const result = runInTurns(work())
    await jest.runAllTimersAsync()

    expect(await result).toBe("done")
    expect(events).toEqual(["first stage", "touch", "second stage"])
  })
})
