import { Image } from "expo-image"
import { useCallback, type ReactElement } from "react"
import { Pressable, StyleSheet } from "react-native"
import Overlay from "@/components/ui/Overlay"
import Screen from "@/components/ui/Screen"
import TextButton from "@/components/ui/TextButton"
import { useAndroidBack } from "@/components/ui/useAndroidBack"
import { useLoaded } from "@/hooks/useLoaded"
import { afterNextPaint } from "@/utils/afterNextPaint"

interface Props {
  /** Shows while the sharp picture is drawn. */
  smallUri: string
  drawSharp: () => string
  onClose: () => void
}

/** The result on the wall's navy, as large as the screen allows. A tap anywhere closes it. */
const LargePreview = ({ smallUri, drawSharp, onClose }: Props): ReactElement => {
  const { value: uri = smallUri } = useLoaded(useCallback(() => afterNextPaint().then(drawSharp), [drawSharp]))
  useAndroidBack(onClose)
  return (
    <Overlay title="The result" onDismiss={onClose}>
      <Screen>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.picture}>
          <Image
            source={{ uri }}
            accessibilityLabel="The shaped bib, enlarged"
            contentFit="contain"
            cachePolicy="none"
            style={styles.image}
          />
        </Pressable>
        <TextButton look="outline" label="Close" onPress={onClose} style={styles.close} />
      </Screen>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  picture: { flex: 1, padding: 8 },
  image: { flex: 1 },
  close: { alignSelf: "center", minWidth: 160, marginBottom: 12 },
})

export default LargePreview
