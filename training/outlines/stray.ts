import type { Point } from "@/types"

const ROWS = 1500
export const CLEAN_PERCENT = 2
const WRONG_PERCENT = 10

/** For each row, where the outlines cross it. */
const crossingsOf = (outlines: Point[][]): number[][] => {
  const rows = Array.from({ length: ROWS }, (): number[] => [])
  for (const outline of outlines) {
    outline.forEach(([fromX, fromY], index) => {
      const [toX, toY] = outline[(index + 1) % outline.length]
      const [first, end] = [Math.min(fromY, toY), Math.max(fromY, toY)].map((y) => Math.ceil(y * ROWS - 0.5))
      for (let row = first; row < end; row++)
        rows[row]?.push(fromX + ((toX - fromX) * ((row + 0.5) / ROWS - fromY)) / (toY - fromY))
    })
  }
  return rows
}

/** The area that lies inside an odd number of the outlines. */
const oddArea = (outlines: Point[][]): number => {
  let area = 0
  for (const crossings of crossingsOf(outlines)) {
    crossings.sort((a, b) => a - b)
    for (let index = 1; index < crossings.length; index += 2) area += crossings[index] - crossings[index - 1]
  }
  return area
}

/** The bib cut off plus the surface kept, as a percentage of the bib's area. */
export const strayPercent = (found: Point[] | null, truth: Point[]): number =>
  (100 * oddArea([found ?? [], truth])) / oddArea([truth])

export const tallyOutlines = (attempts: { found: Point[] | null; truth: Point[] }[]) => {
  const strays = attempts.map(({ found, truth }) => strayPercent(found, truth))
  const percent = (test: (stray: number, index: number) => boolean) =>
    Math.round((100 * strays.filter(test).length) / strays.length)
  return {
    "clean %": percent((stray) => stray <= CLEAN_PERCENT),
    "wrong %": percent((stray, index) => stray > WRONG_PERCENT && attempts[index].found !== null),
    "blank %": percent((_, index) => attempts[index].found === null),
    "median stray %": Number([...strays].sort((a, b) => a - b)[strays.length >> 1].toFixed(2)),
  }
}
