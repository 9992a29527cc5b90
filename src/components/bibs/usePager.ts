import { Easing, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import type { BibPages } from "@/components/bibs/useBibPages"
import { clamp } from "@/utils/numbers"

const SLIDE = { duration: 220, easing: Easing.out(Easing.cubic) }
// Past the first or the last page, the finger moves it only by this fraction.
const END_RESISTANCE = 0.25

/** Its functions are worklets. */
export interface Pager {
  /** In pages, with a fraction while they slide. */
  position: SharedValue<number>
  /** The page in view, which the UI thread knows before React does. */
  target: SharedValue<number>
  dragTo: (position: number) => void
  /** Slides that many pages on, as far as there are any. With 0 it slides back. */
  turn: (step: number) => void
}

export const usePager = ({ firstPage, lastPage, turnTo, restOn }: BibPages): Pager => {
  const position = useSharedValue(0)
  const target = useSharedValue(0)

  const dragTo = (wanted: number): void => {
    "worklet"
    const allowed = clamp(wanted, firstPage, lastPage)
    position.set(allowed + (wanted - allowed) * END_RESISTANCE)
  }

  const turn = (step: number): void => {
    "worklet"
    const from = target.get()
    const page = clamp(from + step, firstPage, lastPage)
    if (page !== from) scheduleOnRN(turnTo, page)
    target.set(page)
    position.set(
      withTiming(page, SLIDE, (isFinished) => {
        if (isFinished) scheduleOnRN(restOn, page)
      }),
    )
  }

  return { position, target, dragTo, turn }
}
