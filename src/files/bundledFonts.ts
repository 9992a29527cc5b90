import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular"
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold"
import { Skia, type SkData } from "@shopify/react-native-skia"
import { Asset } from "expo-asset"

/** The files of the typefaces that Skia draws with. */
export const loadFontFiles = async (): Promise<SkData[]> => {
  const assets = await Asset.loadAsync([Inter_400Regular, Inter_700Bold])
  return Promise.all(assets.map(({ localUri, uri }) => Skia.Data.fromURI(localUri ?? uri)))
}
