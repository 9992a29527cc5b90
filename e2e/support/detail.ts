import { expect } from "@playwright/test"
import { centreOf, fingerOn } from "@testing/touch"

/** Leafing and zooming on Bib Detail, with real touches. */
export const detailOn = async (page) => {
  const finger = await fingerOn(page)
  const session = await page.context().newCDPSession(page)
  const pager = page.getByTestId("bib-pager")
  const front = page.getByTestId("bib-front")

  /** Waits until the page in view stands still and takes touches, and gives the pager's centre. */
  const atRest = async () => {
    const inView = page.getByTestId("bib-page").filter({ has: front })
    await expect(inView).toHaveCSS("transform", "matrix(1, 0, 0, 1, 0, 0)")
    await expect(page.getByTestId("double-tap-shield")).toHaveCount(0)
    return centreOf(pager)
  }

  return {
    finger,
    front,
    atRest,
    /** 1 for the wall's next bib, and -1 for the one before. */
    swipe: async (step = 1) => {
      const [x, y] = await atRest()
      await finger.drag([
        [x + 100 * step, y],
        [x - 100 * step, y],
      ])
    },
    /** Two fingers move apart, or together, by that factor. */
    pinch: async (factor, focus) => {
      const centre = await atRest()
      const [x, y] = focus ?? centre
      const touch = (type, spread) => {
        const touchPoints = spread ? [-spread, spread].map((offset, id) => ({ id, x: x + offset, y })) : []
        return session.send("Input.dispatchTouchEvent", { type, touchPoints })
      }
      const from = factor > 1 ? 20 : 100
      await touch("touchStart", from)
      for (let step = 1; step <= 6; step++) await touch("touchMove", from * (1 + ((factor - 1) * step) / 6))
      await touch("touchEnd")
    },
    /** How many times its usual size the picture in view is drawn. */
    scale: () => front.evaluate((picture) => picture.getBoundingClientRect().width / picture.offsetWidth),
  }
}
