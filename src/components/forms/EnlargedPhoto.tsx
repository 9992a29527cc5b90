import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import ZoomedPhoto, { type FormPhoto } from "@/components/forms/ZoomedPhoto"
import IconButton from "@/components/ui/IconButton"
import Overlay from "@/components/ui/Overlay"
import Screen from "@/components/ui/Screen"
import TitleBar from "@/components/ui/TitleBar"
import { useAndroidBack } from "@/components/ui/useAndroidBack"
import { useFrameSize } from "@/hooks/useFrameSize"

const TITLE = "Your bib"

/** The bib, over the whole form. */
const EnlargedPhoto = ({ photo, onClose }: { photo: FormPhoto; onClose: () => void }): ReactElement => {
  const [frame, measure] = useFrameSize()
  useAndroidBack(onClose)
  return (
    <Overlay title={TITLE} onDismiss={onClose}>
      <Screen>
        <TitleBar title={TITLE} right={<IconButton icon="close" label="Close" onPress={onClose} />} />
        <View onLayout={measure} style={styles.frame}>
          {/* A turn of the device starts the zoom afresh. */}
          {frame && <ZoomedPhoto key={frame.width} photo={photo} frame={frame} />}
        </View>
      </Screen>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginBottom: 16 },
})

export default EnlargedPhoto
