/**
 * Reads a shared page: its size, the number of bibs in each of its rows, and which of `numbers` the band's right end shows.
 * The number is matched against the browser's own drawing of each candidate, in the app's typeface.
 */
export const readSharedPage = (page, bytes, numbers) =>
  page.evaluate(
    async ([base64, candidates]) => {
      const image = await createImageBitmap(await (await fetch(`data:;base64,${base64}`)).blob())
      const { width, height } = image
      const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true })
      const upTo = (count) => Array.from({ length: count }, (_, index) => index)

      // The background and the band have little red, and every bib and letter in these tests has much.
      const inkIn = (left, top, columns, rows) => {
        const { data } = context.getImageData(left, top, columns, rows)
        return upTo(rows).map((y) => upTo(columns).map((x) => data[4 * (y * columns + x)] > 128))
      }
      const runsOf = (marks) =>
        marks.flatMap((isSet, index) => (isSet && !marks[index - 1] ? [[index, marks.indexOf(false, index)]] : []))
      const anyInRow = (ink) => ink.map((row) => row.includes(true))
      const anyInColumn = (ink) => ink[0].map((_, x) => ink.some((row) => row[x]))
      const numberShape = () => {
        const ink = inkIn(width - 200, 90, 200, 70)
        const [top, right] = [anyInRow(ink).indexOf(true), anyInColumn(ink).lastIndexOf(true)]
        return upTo(40).flatMap((y) => upTo(90).map((x) => ink[top + y]?.[right - x]))
      }

      context.drawImage(image, 0, 0)
      const grid = inkIn(0, 170, width, height - 170)
      const rows = runsOf(anyInRow(grid)).map(([top, bottom]) => runsOf(anyInColumn(grid.slice(top, bottom))).length)
      const shown = numberShape()
      const differences = candidates.map((text) => {
        context.reset()
        Object.assign(context, { font: "40px Inter_700Bold", fillStyle: "white" })
        context.fillText(text, width - 120, 135)
        return numberShape().filter((isInk, index) => isInk !== shown[index]).length
      })
      return { width, height, rows, number: candidates[differences.indexOf(Math.min(...differences))] }
    },
    [bytes.toString("base64"), numbers],
  )
