import type { Box, Corners, Point, Size } from "@/types"
import { rescaled, withinLimits, type Pinch, type Zoom } from "@/utils/images/zoom"
import { fitInside, fromBox } from "@/utils/shape/geometry"

/** On screen: how near a finger has to be to a handle, a side or the bib's edge. */
export const FINGERTIP = 22

// Keeps the handles out of the strips at the screen's sides, where a drag is the system's Back gesture.
const SIDE_MARGIN = 32
const END_MARGIN = 18
/** A handle whose middle is nearer to the stage's edge is hard to see. */
const HANDLE_MARGIN = 14
/** Room for handles is made in steps, so that the photo doesn't move after every drag. */
const ROOM_STEP = 0.05
const MOST_ZOOM = 6

/** Where the photo lies on the stage before any zoom. It shrinks to show handles that lie outside it. */
export const frameOnStage = (photo: Size, stage: Size, handles: Corners | null): Box => {
  const withRoom = (room: number): Box => {
    const size = fitInside(photo, {
      width: Math.max(1, stage.width - 2 * SIDE_MARGIN) / (1 + 2 * room),
      height: Math.max(1, stage.height - 2 * END_MARGIN) / (1 + 2 * room),
    })
    return { ...size, left: (stage.width - size.width) / 2, top: (stage.height - size.height) / 2 }
  }
  const showsHandles = (frame: Box): boolean =>
    (handles ?? [])
      .map((handle) => fromBox(handle, frame))
      .every(([x, y]) => Math.min(x, y, stage.width - x, stage.height - y) >= HANDLE_MARGIN)
  const frames = [0, 1, 2, 3].map((steps) => withRoom(steps * ROOM_STEP))
  return frames.find(showsHandles) ?? frames[3]
}

export const zoomedFrame = ({ left, top, width, height }: Box, { scale, x, y }: Zoom): Box => {
  "worklet"
  const growth = (scale - 1) / 2
  return { left: left + x - growth * width, top: top + y - growth * height, width: scale * width, height: scale * height }
}

/** The whole stage zooms, and not just the photo in its middle, so that handles outside the photo stay within reach. */
export const zoomAfter = (zoom: Zoom, from: Pinch, to: Pinch, stage: Size): Zoom => {
  "worklet"
  const layout = { picture: { ...stage, left: 0, top: 0 }, frame: stage, maxScale: MOST_ZOOM }
  return withinLimits(rescaled(zoom, layout, (zoom.scale * to.span) / from.span, from.focus, to.focus), layout, to.focus)
}

export const svgLine = (points: Point[], frame: Box): string => {
  "worklet"
  let line = "M0 0"
  for (let index = 0; index < points.length; index++) {
    const [x, y] = fromBox(points[index], frame)
    line += `${index === 0 ? "M" : "L"}${x.toFixed(1)} ${y.toFixed(1)}`
  }
  return line
}
