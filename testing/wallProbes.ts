// These run in the page, so each stands alone.

/** True once the wall is covered, without gaps, by headers and loaded tiles; and that year's header, if given, is at its top. */
export const isWallDrawn = (year) => {
  const wall = document.querySelector("[data-testid=wall]")
  const frame = wall?.getBoundingClientRect()
  if (!frame?.height) return false
  const parts = [...wall.querySelectorAll("[data-testid=bib-tile], [data-testid^=year-header]")]
    .map((element) => ({ element, box: element.getBoundingClientRect() }))
    .filter(({ box }) => box.bottom > frame.top + 2 && box.top < frame.bottom)
    .sort((one, other) => one.box.top - other.box.top)
  const tiles = parts.filter(({ element }) => element.dataset.testid === "bib-tile")
  if (tiles.length === 0 || !tiles.every(({ element }) => element.querySelector("img")?.naturalWidth > 0)) return false
  if (year && !tiles[0].element.ariaLabel.includes(year)) return false

  let reached = frame.top
  for (const { box } of parts) {
    if (box.top > reached + 2) return false
    reached = Math.max(reached, box.bottom)
  }
  // Below the oldest year the wall is rightly empty, once all of that year's races show.
  const oldest = document.querySelector("[data-testid=year-strip]").getAttribute("aria-valuemin")
  const oldestCount = parseInt(wall.querySelector(`[data-testid=year-header-${oldest}]`)?.lastChild.textContent)
  if (reached >= frame.bottom - 2) return true
  const ofOldest = [...wall.querySelectorAll(`[data-testid=bib-tile][aria-label*="${oldest}"]`)]
  return ofOldest.filter((tile) => tile.getBoundingClientRect().top < frame.bottom).length === oldestCount
}

/** How far, in px, the year's first row is from where it belongs: right under its header, at the wall's top. */
export const landingError = (year) => {
  const wall = document.querySelector("[data-testid=wall]")
  const header = wall.querySelector(`[data-testid=year-header-${year}]`).getBoundingClientRect()
  const tiles = [...wall.querySelectorAll("[data-testid=bib-tile]")].filter(({ ariaLabel }) => ariaLabel.includes(year))
  return Math.abs(
    Math.min(...tiles.map((tile) => tile.getBoundingClientRect().top)) - header.height - wall.getBoundingClientRect().top,
  )
}

export const startCountingFrames = () => {
  const frames = (globalThis.benchFrames = [])
  const tick = (time) => globalThis.benchFrames === frames && frames.push(time) && requestAnimationFrame(tick)
  requestAnimationFrame(tick)
}

/** How many frames took over 32 ms since the count started. */
export const slowFrames = () => {
  const frames = globalThis.benchFrames
  globalThis.benchFrames = undefined
  return frames.slice(1).filter((time, index) => time - frames[index] > 32).length
}
