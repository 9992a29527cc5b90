import type { View } from "react-native"

// On phones a gesture and a scroll view settle between them whose drag it is. See the browser's twin.
export const claimDrags = (_view: View | null): void => undefined
export const keepVerticalDrags = (_view: View | null): void => undefined
