import { readFileSync } from "node:fs"
import { Skia, type SkTypeface } from "@shopify/react-native-skia"
import type { Random } from "./random"

const WEIGHTS = ["400Regular", "500Medium", "700Bold", "700Bold", "900Black", "900Black", "800ExtraBold_Italic"]
const FIRST_ICON = 0xf0001
const ICONS = 7000

const loaded = new Map<string, SkTypeface | undefined>()

const load = (file: string): SkTypeface | undefined => {
  if (!loaded.has(file)) {
    const data = Skia.Data.fromBytes(new Uint8Array(readFileSync(require.resolve(file))))
    loaded.set(file, Skia.Typeface.MakeFreeTypeFaceFromData(data) ?? undefined)
  }
  return loaded.get(file)
}

const inter = (weight: string) => load(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`)

export const boldTypeface = () => inter("700Bold")
export const randomTypeface = (random: Random) => inter(random.pick(WEIGHTS))
export const iconTypeface = () => load("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf")
export const randomIcon = (random: Random): string => String.fromCodePoint(FIRST_ICON + Math.floor(random.between(0, ICONS)))
