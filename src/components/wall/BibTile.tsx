import { router } from "expo-router"
import { memo, useEffect, useState, type ReactElement } from "react"
import { Pressable, StyleSheet } from "react-native"
import NamePlate from "@/components/bibs/NamePlate"
import StoredImage from "@/components/bibs/StoredImage"
import TileCaption from "@/components/wall/TileCaption"
import TileMarks from "@/components/wall/TileMarks"
import { useAppDispatch } from "@/hooks/storeHooks"
import { repairThumbnail } from "@/reducers/imagesSlice"
import theme from "@/theme"
import type { Bib, Runner } from "@/types"
import { longDateText } from "@/utils/race/raceDates"
import { fitInside } from "@/utils/shape/geometry"
import { clamp } from "@/utils/numbers"
import type { Caption } from "@/utils/wall/wallLayout"

interface Props {
  bib: Bib
  isBest: boolean
  /** Given only where there are several runners to tell apart. */
  runner: Runner | undefined
  width: number
  height: number
  caption: Caption | undefined
}

const BibTile = ({ bib, isBest, runner, width, height, caption }: Props): ReactElement => {
  const dispatch = useAppDispatch()
  // By name, because a recycled tile keeps its state.
  const [failedName, setFailedName] = useState<string>()
  const { thumbnailFileName } = bib.front
  const thumbnail = thumbnailFileName === failedName ? null : thumbnailFileName

  useEffect(() => {
    if (!thumbnail) void dispatch(repairThumbnail(bib.id))
  }, [dispatch, thumbnail, bib])

  const gap = clamp(Math.round(width / 11), 5, 14)
  const pictureHeight = height - (caption?.height ?? 0)
  const size = fitInside(bib.front, { width: width - gap, height: pictureHeight - gap })
  const box = { ...size, left: (width - size.width) / 2, top: (pictureHeight - size.height) / 2 }
  const label = [bib.name, longDateText(bib), runner?.name, isBest && "PR, personal record", bib.isFavorite && "favorite"]
    .filter(Boolean)
    .join(", ")

  return (
    <Pressable
      testID="bib-tile"
      role="button"
      aria-label={label}
      onPress={() => router.navigate(`/bib/${bib.id}`)}
      style={({ pressed }) => [{ width, height }, pressed && styles.pressed]}
    >
      {thumbnail ? (
        <StoredImage fileName={thumbnail} box={box} onFail={() => setFailedName(thumbnail)} />
      ) : (
        <NamePlate name={bib.name} box={box} />
      )}
      <TileMarks box={box} tileWidth={width} isBest={isBest} isFavorite={bib.isFavorite} runnerColor={runner?.color} />
      {caption && <TileCaption race={bib} caption={caption} />}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: theme.pressedOpacity },
})

export default memo(BibTile)
