const TAP_SLOP = 10

/** Gives how far an event lies from where the pointer last went down on the view. */
const trackDrags = (view: HTMLElement): ((now: MouseEvent | Touch) => [across: number, down: number]) => {
  let start = { clientX: 0, clientY: 0 }
  view.addEventListener("pointerdown", (event) => (start = event))
  return (now) => [Math.abs(now.clientX - start.clientX), Math.abs(now.clientY - start.clientY)]
}

/** A ref for a view whose drags the browser must leave to a gesture. */
export const claimDrags = (view: HTMLElement | null): void => {
  if (!view) return
  const travelOf = trackDrags(view)
  // Otherwise a quick drag counts as a fling, and the browser spends the next tap on stopping it.
  view.addEventListener("touchmove", (event) => event.cancelable && event.preventDefault(), { passive: false })
  // A mouse clicks on what it has dragged along. A click without a count comes from a key or a screen reader.
  view.addEventListener(
    "click",
    (event) => event.detail > 0 && Math.max(...travelOf(event)) > TAP_SLOP && event.stopPropagation(),
  )
}

/** A ref for a view inside one that claims drags. Those that run up or down are left to scroll it. */
export const keepVerticalDrags = (view: HTMLElement | null): void => {
  if (!view) return
  const travelOf = trackDrags(view)
  let isVertical: boolean | undefined
  view.addEventListener("touchstart", () => (isVertical = undefined), { passive: true })
  view.addEventListener(
    "touchmove",
    (event) => {
      const [across, down] = travelOf(event.touches[0])
      isVertical ??= down > across
      if (isVertical) event.stopPropagation()
    },
    { passive: true },
  )
}
