import { Image } from "expo-image"
import { useDeferredValue, useMemo, type ReactElement } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import { useWindowClass } from "@/hooks/useWindowClass"
import { previewShape, type PreviewPhoto } from "@/imaging/shapePhoto"
import theme from "@/theme"
import type { ShapeChoice } from "@/types"
import { dataUriOf } from "@/utils/images/dataUri"

/** As high as two lines of the hint and the options beside it, so that a new hint doesn't move the photo. */
const HEIGHT = 84
const MOST_GROWTH = 1.3

interface Props {
  photo: PreviewPhoto | undefined
  choice: ShapeChoice | null
  isBusy: boolean
}

/** The bib as Save would cut it. */
const ResultPreview = ({ photo, choice, isBusy }: Props): ReactElement => {
  const { textScale } = useWindowClass()
  const shown = useDeferredValue(choice)
  const uri = useMemo(() => photo && shown && dataUriOf(previewShape(photo, shown)), [photo, shown])
  return (
    <View testID="shape-result" style={[styles.box, { height: HEIGHT * Math.min(textScale, MOST_GROWTH) }]}>
      {isBusy && <ActivityIndicator aria-hidden color={theme.colors.gold} />}
      {!isBusy && uri && (
        <Image
          source={{ uri }}
          accessibilityLabel="The shaped bib"
          contentFit="contain"
          cachePolicy="none"
          style={styles.image}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  box: {
    width: "30%",
    minWidth: 72,
    maxWidth: 140,
    padding: 5,
    justifyContent: "center",
    borderRadius: theme.radii.control,
    backgroundColor: theme.colors.backgroundRaised,
  },
  image: { flex: 1 },
})

export default ResultPreview
