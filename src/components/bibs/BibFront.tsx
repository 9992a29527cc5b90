import { useState, type ReactElement } from "react"
import { Pressable, StyleSheet } from "react-native"
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated"
import BibPicture from "@/components/bibs/BibPicture"
import { pageLayout } from "@/components/bibs/pageLayout"
import RaceCaption, { useCaptionHeight } from "@/components/bibs/RaceCaption"
import StoredImage from "@/components/bibs/StoredImage"
import type { ZoomValues } from "@/components/bibs/useZoom"
import type { Bib, Size } from "@/types"

const CAPTION_GONE_AT_SCALE = 1.1

interface Props {
  bib: Bib
  page: number
  frame: Size
  zoom: ZoomValues
  isInView: boolean
  /** False where the thumbnail will do for now. */
  loadsFullImage: boolean
  onPress: () => void
}

/** The bib's picture over its caption. The thumbnail holds its place until the full picture is drawn. */
const BibFront = ({ bib, page, frame, zoom, isInView, loadsFullImage, onPress }: Props): ReactElement => {
  const { picture } = pageLayout(bib.front, frame, useCaptionHeight())
  const box = { ...picture, left: 0, top: 0 }
  const { thumbnailFileName } = bib.front
  // A new picture always comes with a new thumbnail.
  const [replacedThumbnail, setReplacedThumbnail] = useState<string | null>(null)
  const showsThumbnail = thumbnailFileName !== null && thumbnailFileName !== replacedThumbnail
  const dropThumbnail = (): void => setReplacedThumbnail(thumbnailFileName)

  const zoomed = useAnimatedStyle(() => {
    const isZoomed = zoom.page.get() === page
    return {
      transform: [
        { translateX: isZoomed ? zoom.x.get() : 0 },
        { translateY: isZoomed ? zoom.y.get() : 0 },
        { scale: isZoomed ? zoom.scale.get() : 1 },
      ],
    }
  })
  const fading = useAnimatedStyle(() => ({
    opacity: zoom.page.get() === page ? interpolate(zoom.scale.get(), [1, CAPTION_GONE_AT_SCALE], [1, 0], "clamp") : 1,
  }))

  return (
    <>
      <Animated.View style={[styles.picture, picture, zoomed]}>
        {showsThumbnail && <StoredImage fileName={thumbnailFileName} box={box} onFail={dropThumbnail} />}
        <Pressable
          testID={isInView ? "bib-front" : undefined}
          role="button"
          aria-label={`The bib of ${bib.name}`}
          tabIndex={-1}
          onPress={onPress}
          style={StyleSheet.absoluteFill}
        >
          {(loadsFullImage || !showsThumbnail) && <BibPicture bib={bib} box={box} isZoomable onLoad={dropThumbnail} />}
        </Pressable>
      </Animated.View>
      <Animated.View style={[styles.caption, { top: picture.top + picture.height }, fading]}>
        <RaceCaption race={bib} />
      </Animated.View>
    </>
  )
}

const styles = StyleSheet.create({
  picture: { position: "absolute", zIndex: 1 },
  caption: { position: "absolute", left: 0, right: 0 },
})

export default BibFront
