import { memo, type ComponentProps, type ReactElement } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated"
import BibBack from "@/components/bibs/BibBack"
import BibFront from "@/components/bibs/BibFront"
import { keepVerticalDrags } from "@/components/ui/claimDrags"
import { outOfReach } from "@/components/ui/overlays"
import theme from "@/theme"

const PERSPECTIVE = 1200

interface Props extends ComponentProps<typeof BibFront> {
  position: SharedValue<number>
  degrees: SharedValue<number>
  showsBack: boolean
  hasBack: boolean
}

/** One bib in the pager: a card that turns over to show its race. */
const BibPage = ({ position, degrees, showsBack, hasBack, ...front }: Props): ReactElement => {
  const { bib, page, frame, isInView, onPress } = front

  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: (page - position.get()) * frame.width }] }))
  const frontFlip = useAnimatedStyle(() => ({
    opacity: degrees.get() < 90 ? 1 : 0,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${degrees.get()}deg` }],
  }))
  const backFlip = useAnimatedStyle(() => ({
    opacity: degrees.get() < 90 ? 0 : 1,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${degrees.get() - 180}deg` }],
  }))

  return (
    <Animated.View testID="bib-page" style={[styles.page, sliding]}>
      <View {...outOfReach(!isInView)} style={styles.card}>
        <Animated.View aria-hidden={showsBack} style={[StyleSheet.absoluteFill, showsBack && styles.hiddenSide, frontFlip]}>
          <BibFront {...front} />
        </Animated.View>
        {hasBack && (
          <Animated.View style={[StyleSheet.absoluteFill, !showsBack && styles.hiddenSide, backFlip]}>
            <View {...outOfReach(!showsBack)} ref={keepVerticalDrags} style={styles.card}>
              <ScrollView tabIndex={0} contentContainerStyle={styles.back}>
                <BibBack bib={bib} testID={isInView ? "bib-back" : undefined} onPress={onPress} />
              </ScrollView>
            </View>
          </Animated.View>
        )}
      </View>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  page: { position: "absolute", inset: 0, overflow: "hidden" },
  card: { flex: 1 },
  hiddenSide: { pointerEvents: "none" },
  back: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: theme.gap, paddingVertical: 4 },
})

export default memo(BibPage)
