import { useCallback, useState } from "react"
import { useSharedValue, withTiming, type SharedValue } from "react-native-reanimated"

const FLIP = { duration: 450 }

export interface Flip {
  degrees: SharedValue<number>
  showsBack: boolean
  /** No back is drawn before the first flip. */
  hasFlipped: boolean
  toggle: () => void
}

/** The side that all the pages show. With reduced motion they change sides at once. */
export const useFlip = (): Flip => {
  const [state, setState] = useState({ showsBack: false, hasFlipped: false })
  const degrees = useSharedValue(0)
  const { showsBack } = state

  const toggle = useCallback(() => {
    degrees.set(withTiming(showsBack ? 0 : 180, FLIP))
    setState({ showsBack: !showsBack, hasFlipped: true })
  }, [degrees, showsBack])
  return { ...state, degrees, toggle }
}
