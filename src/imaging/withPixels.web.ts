import type { SkImage } from "@shopify/react-native-skia"

// The browser's Skia has decoded it already.
export const withPixels = (decoded: SkImage): SkImage => decoded
