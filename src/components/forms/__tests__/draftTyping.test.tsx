import { act } from "@testing-library/react-native"
import { renderRouter } from "expo-router/testing-library"
import { useEffect } from "react"
import { AppState } from "react-native"
import { Provider } from "react-redux"
import { useDraftTyping } from "@/components/capture/useDraftTyping"
import { selectOpenDraft } from "@/reducers/draftSlice"
import { startGenerated } from "@/reducers/draftThunks"
import { startWith } from "@testing/startedApp"

const openForm = async () => {
  const app = await startWith({ count: 0 })
  app.dispatch(startGenerated())
  const draft = () => selectOpenDraft(app.getState())
  let typing
  const Form = () => {
    const own = useDraftTyping(draft().id, "form")
    useEffect(() => void (typing = own))
    return null
  }
  const { unmount } = renderRouter({ index: Form }, { wrapper: (props) => <Provider store={app} {...props} /> })
  const type = (...names) => names.forEach((name) => typing.put({ name }))
  return { type, unmount, written: () => draft().typed.name }
}

afterEach(() => jest.useRealTimers())

test("the first key is written at once, and steady typing once a second", async () => {
  const { type, written } = await openForm()
  const seen = Array.from({ length: 25 }, (_, key) => {
    type(String(key))
    act(() => jest.advanceTimersByTime(100))
    return written()
  })
  expect([...new Set(seen)]).toEqual(["0", "9", "19"])
  act(() => jest.advanceTimersByTime(500))
  expect(written()).toBe("24")
})

test("the last keys are written when the app goes to the background, and when the screen is left", async () => {
  const { type, written, unmount } = await openForm()
  type("B", "Bay")
  expect(written()).toBe("B")
  AppState.addEventListener.mock.lastCall[1]("background")
  expect(written()).toBe("Bay")
  type("Bay Run")
  unmount()
  expect(written()).toBe("Bay Run")
})
