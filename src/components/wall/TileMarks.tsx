import type { ReactElement } from "react"
import { StyleSheet, Text, View } from "react-native"
import theme from "@/theme"
import type { Box } from "@/types"
import { clamp } from "@/utils/numbers"

interface Props {
  /** Where the bib lies in its tile. */
  box: Box
  tileWidth: number
  isBest: boolean
  isFavorite: boolean
  runnerColor: string | undefined
}

/**
 * Small marks on the bib's own corners, in the wall's colour so that the bib stays the brightest thing.
 * They scale with the tile, not with text: the tile's label says the same.
 */
const TileMarks = ({ box, tileWidth, isBest, isFavorite, runnerColor }: Props): ReactElement => {
  const size = clamp(Math.round(tileWidth / 7), 12, 20)
  // Out into the gap between bibs, where they cover the least, and never out of the tile.
  const overhang = size / 3
  const left = Math.max(0, box.left - overhang)
  const top = Math.max(0, box.top - overhang)
  const right = Math.min(tileWidth, box.left + box.width + overhang)
  const bottom = box.top + box.height + Math.min(box.top, overhang)
  const badge = { width: size * 1.3, height: size * 0.9 }
  const dot = size * 0.9
  return (
    <>
      {isFavorite && (
        <Text
          allowFontScaling={false}
          style={[styles.mark, styles.star, { left, top, width: size, height: size, lineHeight: size, fontSize: size * 0.8 }]}
        >
          ★
        </Text>
      )}
      {isBest && (
        <Text
          allowFontScaling={false}
          style={[
            styles.mark,
            badge,
            { left: right - badge.width, top: bottom - badge.height, lineHeight: badge.height, fontSize: size * 0.62 },
          ]}
        >
          PR
        </Text>
      )}
      {runnerColor ? (
        <View style={[styles.dot, { left, top: bottom - dot, width: dot, height: dot, backgroundColor: runnerColor }]} />
      ) : null}
    </>
  )
}

const styles = StyleSheet.create({
  mark: {
    position: "absolute",
    overflow: "hidden",
    textAlign: "center",
    fontFamily: theme.fonts.medium,
    borderRadius: theme.radii.badge,
    color: theme.colors.gold,
    backgroundColor: theme.colors.background,
  },
  star: { borderRadius: 11 },
  dot: { position: "absolute", borderRadius: 11, borderWidth: 1.5, borderColor: theme.colors.background },
})

export default TileMarks
