import { Skia } from "@shopify/react-native-skia"
import { readFileSync } from "node:fs"
import { createFonts } from "@/imaging/lettering"

const fontFile = (weight) => readFileSync(`node_modules/@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`)

let fonts

export const testFonts = () =>
  (fonts ??= createFonts(["400Regular", "700Bold"].map((weight) => Skia.Data.fromBytes(fontFile(weight)))))
