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

/** Two fingers that come down one after the other, move from one pair of points to another, and lift. */
export const pinch = async (page, from, to, steps = 8) => {
  const session = await page.context().newCDPSession(page)
  const send = (type, touchPoints) => session.send("Input.dispatchTouchEvent", { type, touchPoints })
  const fingersAt = (fraction) =>
    from.map(([x, y], id) => ({ id, x: x + (to[id][0] - x) * fraction, y: y + (to[id][1] - y) * fraction }))
  await send("touchStart", fingersAt(0).slice(0, 1))
  await send("touchStart", fingersAt(0))
  for (let step = 1; step <= steps; step++) await send("touchMove", fingersAt(step / steps))
  await send("touchEnd", [])
}
