// FlashList is made for rows of unknown height and for smooth scrolling. The wall knows its heights, and it jumps.
// These lean on version 2.0's workings: the end-to-end tests of the wall say whether an upgrade keeps them true.
import type { FlashListRef } from "@shopify/flash-list"
import { forwardRef, useImperativeHandle, type Ref } from "react"
import { ScrollView, type NativeScrollEvent, type NativeSyntheticEvent, type ScrollViewProps } from "react-native"
import type { WallItem } from "@/utils/wall/wallLayout"

// The list draws ahead by the median of its last five speeds. One jump among two standstills leaves that at nought.
const REPORTS_PER_JUMP = 3

/** Writes the known places over the list's guesses, so that any offset is exact before it has been seen. */
export const correctGuesses = (list: FlashListRef<WallItem> | null, items: WallItem[]): void =>
  items.forEach(({ top, height }, index) => {
    const guess = list?.getLayout(index)
    if (guess) Object.assign(guess, { y: top, height, isHeightMeasured: true, isWidthMeasured: true })
  })

export type AnnounceJump = (offset: number) => void

/** The list's scroll view. Through it the list hears of a jump at once, and doesn't mistake a scrub for a fling. */
export const JumpingScrollView = forwardRef<ScrollView, ScrollViewProps & { announcer?: Ref<AnnounceJump> }>(
  function JumpingScrollView({ announcer, ...props }, ref) {
    useImperativeHandle(announcer, () => (y) => {
      const event = { nativeEvent: { contentOffset: { x: 0, y } } } as NativeSyntheticEvent<NativeScrollEvent>
      for (let report = 0; report < REPORTS_PER_JUMP; report++) props.onScroll?.(event)
    })
    return <ScrollView {...props} ref={ref} />
  },
)
