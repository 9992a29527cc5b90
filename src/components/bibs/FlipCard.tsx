import { useState, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated"
import BibBack from "@/components/bibs/BibBack"
import BibPicture from "@/components/bibs/BibPicture"
import AppText from "@/components/ui/AppText"
import Icon from "@/components/ui/Icon"
import Tappable from "@/components/ui/Tappable"
import { useFrameSize } from "@/hooks/useFrameSize"
import theme from "@/theme"
import type { Bib } from "@/types"
import { fitInside } from "@/utils/shape/geometry"

const FLIP = { duration: 450 }
const PERSPECTIVE = 1200

/** The bib, which turns over to show its race. With reduced motion it changes sides at once. */
const FlipCard = ({ bib }: { bib: Bib }): ReactElement => {
  const [room, measureRoom] = useFrameSize()
  const [flips, setFlips] = useState(0)
  const showsBack = flips % 2 === 1
  const degrees = useSharedValue(0)

  const flip = (): void => {
    degrees.set(withTiming(showsBack ? 0 : 180, FLIP))
    setFlips(flips + 1)
  }

  const frontTurn = useAnimatedStyle(() => ({
    opacity: degrees.get() < 90 ? 1 : 0,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${degrees.get()}deg` }],
  }))
  const backTurn = useAnimatedStyle(() => ({
    opacity: degrees.get() < 90 ? 0 : 1,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${degrees.get() - 180}deg` }],
  }))

  const size = room && fitInside(bib.front, room)
  return (
    <View style={styles.card}>
      <View collapsable={false} onLayout={measureRoom} style={styles.room}>
        <Animated.View aria-hidden={showsBack} style={[styles.side, styles.afloat, showsBack && styles.turnedAway, frontTurn]}>
          {size && (
            <Tappable testID="bib-front" aria-label={`The bib of ${bib.name}`} tabIndex={-1} onPress={flip} style={size}>
              <BibPicture bib={bib} box={{ left: 0, top: 0, ...size }} />
            </Tappable>
          )}
        </Animated.View>
        {flips > 0 && (
          <Animated.View
            aria-hidden={!showsBack}
            style={[styles.side, !showsBack && [styles.afloat, styles.turnedAway], backTurn]}
          >
            <BibBack bib={bib} onPress={flip} />
          </Animated.View>
        )}
      </View>
      <Tappable onPress={flip} style={styles.turnOver}>
        <Icon name="rotate-3d-variant" size={20} color={theme.colors.onBackgroundMuted} />
        <AppText variant="small" color={theme.colors.onBackgroundMuted} style={styles.turnOverLabel}>
          {showsBack ? "Show the bib" : "Show race details"}
        </AppText>
      </Tappable>
    </View>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  // The back takes the height that it needs, and the page scrolls.
  room: { flexGrow: 1, minHeight: 200, justifyContent: "center" },
  side: { alignItems: "center", justifyContent: "center" },
  afloat: { position: "absolute", inset: 0, overflow: "hidden" },
  turnedAway: { pointerEvents: "none" },
  turnOver: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 8, minHeight: theme.touchTarget },
  turnOverLabel: { flexShrink: 1 },
})

export default FlipCard
