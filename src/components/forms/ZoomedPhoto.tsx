import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"
import Animated, { useAnimatedStyle } from "react-native-reanimated"
import { pageLayout } from "@/components/bibs/pageLayout"
import { usePagerGesture } from "@/components/bibs/usePagerGesture"
import { useZoom } from "@/components/bibs/useZoom"
import DragSurface from "@/components/ui/DragSurface"
import type { Size } from "@/types"

/** A photographed bib, stored or not. */
export interface FormPhoto {
  /** In pixels. */
  size: Size
  /** Only a zoomable picture needs every pixel. */
  draw: (size: Size, isZoomable?: boolean) => ReactNode
}

/** The bib as large as the frame allows, with the zoom of Bib Detail. */
const ZoomedPhoto = ({ photo, frame }: { photo: FormPhoto; frame: Size }): ReactElement => {
  const layout = pageLayout(photo.size, frame, 0)
  const { width, height } = layout.picture
  const zoom = useZoom()
  const gesture = usePagerGesture(undefined, zoom, layout)
  const { x, y, scale } = zoom.values
  const zoomed = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }))
  return (
    <DragSurface gesture={gesture} style={styles.surface}>
      <Animated.View
        testID="bib-enlarged"
        accessible
        role="img"
        aria-label="The bib"
        style={[styles.picture, layout.picture, zoomed]}
      >
        {photo.draw({ width, height }, true)}
      </Animated.View>
    </DragSurface>
  )
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: "hidden" },
  picture: { position: "absolute" },
})

export default ZoomedPhoto
