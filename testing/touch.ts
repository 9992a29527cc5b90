/** One finger on the page, through the browser's own touch input. */
export const fingerOn = async (page) => {
  const session = await page.context().newCDPSession(page)
  const send = (type, touchPoints) => session.send("Input.dispatchTouchEvent", { type, touchPoints })
  let last
  const finger = {
    down: ([x, y]) => send("touchStart", [(last = { x, y })]),
    moveTo: async ([x, y], steps = 6) => {
      const from = last
      for (let step = 1; step <= steps; step++) {
        last = { x: from.x + ((x - from.x) * step) / steps, y: from.y + ((y - from.y) * step) / steps }
        await send("touchMove", [last])
      }
    },
    up: () => send("touchEnd", []),
    drag: async ([first, ...rest], steps) => {
      await finger.down(first)
      for (const point of rest) await finger.moveTo(point, steps)
      await finger.up()
    },
  }
  return finger
}

export const centreOf = async (locator) => {
  const { x, y, width, height } = await locator.boundingBox()
  return [x + width / 2, y + height / 2]
}
