import { act, renderHook } from "@testing-library/react-native"
import { Provider } from "react-redux"
import { useRecordsInView } from "@/hooks/useRecordsInView"
import { deleteBib } from "@/reducers/bibsSlice"
import { startWith } from "@testing/startedApp"

let mockIsFocused = true
jest.mock("expo-router", () => ({ useIsFocused: () => mockIsFocused }))

test("a hidden tab isn't rendered when the collection changes, and catches up when it is shown", async () => {
  const store = await startWith({ count: 3 })
  const useCounted = jest.fn(useRecordsInView)
  const { result, rerender } = renderHook(useCounted, {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  })

  mockIsFocused = false
  rerender()
  useCounted.mockClear()
  await act(() => store.dispatch(deleteBib(store.getState().bibs[0].id)))
  expect(useCounted).not.toHaveBeenCalled()
  expect(result.current.bibs).toHaveLength(3)

  mockIsFocused = true
  rerender()
  expect(result.current.bibs).toHaveLength(2)
})
