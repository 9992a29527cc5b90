import type { View } from "react-native"

/** On phones the gesture has its drags to itself already. See the browser's twin. */
export const claimDrags = (_view: View | null): void => undefined
