const keepFromBrowser = (event: Event): void => {
  if (event.cancelable) event.preventDefault()
}

/** Otherwise a quick drag counts as a fling, and the browser spends the next tap on stopping it. */
export const claimDrags = (view: EventTarget | null): void =>
  view?.addEventListener("touchmove", keepFromBrowser, { passive: false })
