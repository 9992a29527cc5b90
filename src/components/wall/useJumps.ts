import type { FlashListRef } from "@shopify/flash-list"
import { useCallback, useEffect, useRef, useState, type RefObject } from "react"
import { SLICE_HEIGHT, sliceAt, type WallSlice } from "@/utils/wall/wallSlices"

// A wall that moved this recently is still gliding.
const GLIDE_MS = 250
const HOLD_MS = 400

interface Jumps {
  /** From a jump until the wall has stood still for a moment. */
  isJumping: boolean
  jumpTo: (offset: number, isDrawn: boolean) => void
  /** Takes every scroll event, and says whether it belongs to a jump. */
  handleJumpScroll: (offset: number) => boolean
  /** Goes to the target again, if a jump has yet to land. */
  repeatJump: () => void
  /** Leaves the wall to the user. */
  cancelJump: () => void
}

const isNear = (one: number, other: number): boolean => Math.abs(one - other) < 1

/** Jumps that land exactly, though a fling may push on past them, and Android cuts one short until new content is mounted. */
export const useJumps = (list: RefObject<FlashListRef<WallSlice> | null>): Jumps => {
  const [isJumping, setJumping] = useState(true)
  const target = useRef<{ offset: number; wasGliding: boolean }>(undefined)
  const latest = useRef({ offset: 0, scrolledAt: -Infinity })
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined)

  const cancelJump = useCallback(() => {
    target.current = undefined
  }, [])

  const endSoon = useCallback(() => {
    clearTimeout(timer.current)
    timer.current = setTimeout(() => {
      cancelJump()
      setJumping(false)
    }, HOLD_MS)
  }, [cancelJump])

  useEffect(() => {
    endSoon()
    return () => clearTimeout(timer.current)
  }, [endSoon])

  const scrollToSlice = useCallback(
    (offset: number) => {
      const index = sliceAt(offset)
      void list.current?.scrollToIndex({ index, viewOffset: offset - index * SLICE_HEIGHT, animated: false })
    },
    [list],
  )

  const jumpTo = useCallback(
    (offset: number, isDrawn: boolean) => {
      const wasGliding = target.current?.wasGliding || performance.now() - latest.current.scrolledAt < GLIDE_MS
      target.current = wasGliding || !isNear(offset, latest.current.offset) ? { offset, wasGliding } : undefined
      // scrollToIndex draws two screens on its way. Where those aren't drawn, it is called on arrival instead.
      if (isDrawn) scrollToSlice(offset)
      else {
        setJumping(true)
        list.current?.scrollToOffset({ offset, animated: false })
      }
      endSoon()
    },
    [endSoon, list, scrollToSlice],
  )

  const repeatJump = useCallback(() => {
    if (target.current) scrollToSlice(target.current.offset)
  }, [scrollToSlice])

  const handleJumpScroll = useCallback(
    (offset: number) => {
      const jump = target.current
      if (!jump && !isNear(offset, latest.current.offset)) latest.current.scrolledAt = performance.now()
      latest.current.offset = offset
      if (!jump) return false
      // On arrival this moves nothing, but FlashList then doesn't measure the jump as speed, and draws no rows ahead.
      repeatJump()
      if (isNear(offset, jump.offset) && !jump.wasGliding) cancelJump()
      return true
    },
    [cancelJump, repeatJump],
  )

  return { isJumping, jumpTo, handleJumpScroll, repeatJump, cancelJump }
}
