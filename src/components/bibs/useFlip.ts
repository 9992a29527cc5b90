import { useState } from "react"
import { useSharedValue, withTiming, type SharedValue } from "react-native-reanimated"

const FLIP = { duration: 450 }

export interface Flip {
  degrees: SharedValue<number>
  showsBack: boolean
  /** No back is drawn before the first flip. */
  hasFlipped: boolean
  showSide: (side: "front" | "back") => void
}

/** The side that all the pages show. With reduced motion they change sides at once. */
export const useFlip = (): Flip => {
  const [state, setState] = useState({ showsBack: false, hasFlipped: false })
  const degrees = useSharedValue(0)

  const showSide: Flip["showSide"] = (side) => {
    const showsBack = side === "back"
    degrees.set(withTiming(showsBack ? 180 : 0, FLIP))
    setState({ showsBack, hasFlipped: state.hasFlipped || showsBack })
  }
  return { ...state, degrees, showSide }
}
