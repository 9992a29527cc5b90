import { Image } from "expo-image"
import { useDeferredValue, useMemo, useState, type ReactElement } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import LargePreview from "@/components/shape/LargePreview"
import Icon from "@/components/ui/Icon"
import Tappable from "@/components/ui/Tappable"
import { useWindowClass } from "@/hooks/useWindowClass"
import { previewShape, type PreviewPhoto } from "@/imaging/shapePhoto"
import theme from "@/theme"
import type { EncodedImage, Photo, ShapeChoice } from "@/types"
import { dataUriOf } from "@/utils/images/dataUri"

/** As high as two lines of the hint and the options beside it, so that a new hint doesn't move the photo. */
const HEIGHT = 84
const MOST_GROWTH = 1.3

interface Props {
  photo: Photo
  preview: PreviewPhoto | undefined
  choice: ShapeChoice | null
  isBusy: boolean
}

/** The bib as Save would cut it. A tap enlarges it. */
const ResultPreview = ({ photo, preview, choice, isBusy }: Props): ReactElement => {
  const { textScale } = useWindowClass()
  const [isEnlarged, setEnlarged] = useState(false)
  const shown = useDeferredValue(choice)
  const result = useMemo(() => {
    if (!preview || !shown) return null
    const drawFrom = (source: EncodedImage): string => dataUriOf(previewShape(source, preview.scene, shown))
    return { smallUri: drawFrom(preview.copy), drawSharp: () => drawFrom(photo) }
  }, [photo, preview, shown])

  return (
    <View testID="shape-result" style={[styles.box, { height: HEIGHT * Math.min(textScale, MOST_GROWTH) }]}>
      {isBusy && <ActivityIndicator aria-hidden color={theme.colors.gold} />}
      {!isBusy && result && (
        <Tappable aria-label="Enlarge the result" onPress={() => setEnlarged(true)} style={styles.button}>
          <Image
            source={{ uri: result.smallUri }}
            accessibilityLabel="The shaped bib"
            contentFit="contain"
            cachePolicy="none"
            style={styles.image}
          />
          <View style={styles.badge}>
            <Icon name="arrow-expand" size={14} color={theme.colors.onBackground} />
          </View>
        </Tappable>
      )}
      {isEnlarged && result && <LargePreview {...result} onClose={() => setEnlarged(false)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  box: {
    width: "30%",
    minWidth: 72,
    maxWidth: 140,
    justifyContent: "center",
    borderRadius: theme.radii.control,
    backgroundColor: theme.colors.backgroundRaised,
  },
  button: { flex: 1, padding: 5 },
  image: { flex: 1 },
  badge: {
    position: "absolute",
    right: 0,
    bottom: 0,
    padding: 3,
    borderRadius: theme.radii.control,
    backgroundColor: theme.colors.backgroundRaised,
  },
})

export default ResultPreview
