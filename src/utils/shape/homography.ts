import type { Corners, Point, Size } from "@/types"

/** The 3×3 matrix, row by row, that takes the corners of a rectangle at the origin to the four corners given. */
export const rectangleToCorners = ({ width, height }: Size, [[x0, y0], [x1, y1], [x2, y2], [x3, y3]]: Corners): number[] => {
  const bendX = x0 - x1 + x2 - x3
  const bendY = y0 - y1 + y2 - y3
  const determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2)
  const tiltX = (bendX * (y3 - y2) - (x3 - x2) * bendY) / determinant
  const tiltY = ((x1 - x2) * bendY - bendX * (y1 - y2)) / determinant
  return [
    (x1 - x0 + tiltX * x1) / width,
    (x3 - x0 + tiltY * x3) / height,
    x0,
    (y1 - y0 + tiltX * y1) / width,
    (y3 - y0 + tiltY * y3) / height,
    y0,
    tiltX / width,
    tiltY / height,
    1,
  ]
}

export const invertMatrix = ([a, b, c, d, e, f, g, h, i]: number[]): number[] => {
  const determinant = a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g)
  return [
    e * i - f * h,
    c * h - b * i,
    b * f - c * e,
    f * g - d * i,
    a * i - c * g,
    c * d - a * f,
    d * h - e * g,
    b * g - a * h,
    a * e - b * d,
  ].map((value) => value / determinant)
}

export const transformPoint = ([a, b, c, d, e, f, g, h, i]: number[], [x, y]: Point): Point => {
  const depth = g * x + h * y + i
  return [(a * x + b * y + c) / depth, (d * x + e * y + f) / depth]
}
