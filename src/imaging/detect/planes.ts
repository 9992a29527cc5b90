import type { Size } from "@/types"

/** Four bytes a pixel: red, green, blue, alpha. */
export interface Pixels extends Size {
  rgba: Uint8Array
}

/** Brightness apart from colour, because a shadow changes mostly the first and a sheet's edge often the second. */
export interface Planes extends Size {
  light: Int16Array
  redness: Int16Array
  blueness: Int16Array
}

const emptyPlanes = (width: number, height: number): Planes => {
  const plane = (): Int16Array => new Int16Array(width * height)
  return { width, height, light: plane(), redness: plane(), blueness: plane() }
}

export const planesOf = ({ width, height, rgba }: Pixels): Planes => {
  const planes = emptyPlanes(width, height)
  const { light, redness, blueness } = planes
  for (let pixel = 0, byte = 0, count = width * height; pixel < count; pixel++, byte += 4) {
    const red = rgba[byte]
    const green = rgba[byte + 1]
    const blue = rgba[byte + 2]
    light[pixel] = (red + green + green + blue) >> 2
    redness[pixel] = red - green
    blueness[pixel] = blue - ((red + green) >> 1)
  }
  return planes
}

/** One cell for each 2 by 2 pixels. */
export const halve = (planes: Planes): Planes => {
  const { width } = planes
  const cells = emptyPlanes(width >> 1, planes.height >> 1)
  for (const name of ["light", "redness", "blueness"] as const) {
    const source = planes[name]
    const target = cells[name]
    for (let row = 0, cell = 0; row < cells.height; row++) {
      for (let pixel = 2 * row * width, end = cell + cells.width; cell < end; cell++, pixel += 2) {
        target[cell] = (source[pixel] + source[pixel + 1] + source[pixel + width] + source[pixel + width + 1]) >> 2
      }
    }
  }
  return cells
}
