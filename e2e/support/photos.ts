/** A picture drawn by the browser, as a file for a file chooser. `draw(context, width, height)` runs in the page. */
export const drawnPhoto = async (page, { width, height, mimeType = "image/jpeg" }, draw) => {
  const dataUri = await page.evaluate(
    ([size, type, source]) => {
      const canvas = Object.assign(document.createElement("canvas"), size)
      eval(source)(canvas.getContext("2d"), size.width, size.height)
      return canvas.toDataURL(type, 0.9)
    },
    [{ width, height }, mimeType, String(draw)],
  )
  return { name: `photo.${mimeType.split("/")[1]}`, mimeType, buffer: Buffer.from(dataUri.split(",")[1], "base64") }
}

export const fourQuarters = (context, width, height) =>
  ["red", "lime", "yellow", "blue"].forEach((color, index) => {
    context.fillStyle = color
    context.fillRect(((index % 2) * width) / 2, ((index >> 1) * height) / 2, width / 2, height / 2)
  })

/** The same JPEG with an EXIF block that holds an orientation and the words "GPS secret". */
export const withExif = (photo, orientation) => {
  const tiff = Buffer.from([0x4d, 0x4d, 0, 42, 0, 0, 0, 8, 0, 1, 1, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0])
  const block = Buffer.concat([Buffer.from("Exif\0\0"), tiff, Buffer.from("GPS secret")])
  const segment = Buffer.from([0xff, 0xe1, 0, block.length + 2])
  return { ...photo, buffer: Buffer.concat([photo.buffer.subarray(0, 2), segment, block, photo.buffer.subarray(2)]) }
}

const COLOR_NAMES = { 100: "red", "010": "lime", "001": "blue", 110: "yellow", 111: "white", "000": "black" }

/** An image's size, and its colours at points from 0 to 1, each as channels and by name. */
export const lookAt = async (page, bytes, points = []) => {
  const { width, height, pixels } = await page.evaluate(
    async ([base64, places]) => {
      const image = await createImageBitmap(await (await fetch(`data:;base64,${base64}`)).blob())
      const context = new OffscreenCanvas(image.width, image.height).getContext("2d", { willReadFrequently: true })
      context.drawImage(image, 0, 0)
      const at = ([x, y]) => [...context.getImageData(x * (image.width - 1), y * (image.height - 1), 1, 1).data]
      return { width: image.width, height: image.height, pixels: places.map(at) }
    },
    [bytes.toString("base64"), points],
  )
  const nameOf = ([red, green, blue, alpha]) =>
    alpha === 0 ? "clear" : COLOR_NAMES[[red, green, blue].map((part) => +(part > 127)).join("")]
  return { width, height, pixels, colors: pixels.map(nameOf) }
}

/** Points that far in from each corner, clockwise from the top left. */
export const nearCorners = (inset) => [
  [inset, inset],
  [1 - inset, inset],
  [1 - inset, 1 - inset],
  [inset, 1 - inset],
]

/** Gives the screen position of a point from 0 to 1 on the shape editor's photo. */
export const onPhoto = async (page) => {
  const { x, y, width, height } = await page.getByTestId("shape-photo").boundingBox()
  return ([across, down]) => [x + across * width, y + down * height]
}

export const ring = (radius, from = 0, to = 24) =>
  Array.from({ length: to - from + 1 }, (_, step) =>
    [Math.cos, Math.sin].map((wave) => 0.5 + radius * wave(((from + step) * Math.PI) / 12)),
  )
