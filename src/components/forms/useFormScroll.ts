import { useRef, useState, type RefCallback, type RefObject } from "react"
import type { View } from "react-native"
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller"
import type { RaceFormValues } from "@/utils/race/raceForm"

const MARGIN = 8

export interface FormScroll {
  scrollerRef: RefObject<KeyboardAwareScrollViewRef | null>
  contentRef: RefObject<View | null>
  /** The ref for the view that shows a value. */
  mark: (name: keyof RaceFormValues) => RefCallback<View>
  /** Brings that view to the top, which no keyboard covers. */
  reveal: (name: keyof RaceFormValues) => void
}

export const useFormScroll = (): FormScroll => {
  const scrollerRef = useRef<KeyboardAwareScrollViewRef>(null)
  const contentRef = useRef<View>(null)
  const [views] = useState(() => new Map<string, View | null>())

  const reveal: FormScroll["reveal"] = (name) => {
    if (!contentRef.current) return
    // At once: an animation would be cut short by the keyboard's own scrolling.
    views
      .get(name)
      ?.measureLayout(contentRef.current, (_, top) => scrollerRef.current?.scrollTo({ y: top - MARGIN, animated: false }))
  }
  return { scrollerRef, contentRef, mark: (name) => (view) => void views.set(name, view), reveal }
}
