import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated"
import YearHeader from "@/components/wall/YearHeader"
import type { YearSection } from "@/utils/wall/wallLayout"

interface Props {
  section: YearSection
  next: YearSection | undefined
  scrollOffset: SharedValue<number>
}

/** The header of the year at the top, until the next one pushes it out. A screen reader meets the one in the list. */
const PinnedHeader = ({ section, next, scrollOffset }: Props): ReactElement => {
  const { top, height } = section
  const pushedFrom = next ? next.top - height : Infinity
  const pushed = useAnimatedStyle(() => {
    const offset = scrollOffset.value
    // Until its year has reached the top, it lies on the list's own header.
    return { transform: [{ translateY: offset < top ? top - offset : Math.max(-height, Math.min(0, pushedFrom - offset)) }] }
  })
  return (
    <View aria-hidden style={styles.frame}>
      <Animated.View style={pushed}>
        <YearHeader section={section} />
      </Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { position: "absolute", top: 0, left: 0, right: 0, overflow: "hidden", pointerEvents: "box-none" },
})

export default PinnedHeader
