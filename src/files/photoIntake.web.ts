import type { PhotoIntake } from "@/files/contracts"
import { shrinkToEdge } from "@/utils/shape/geometry"
import { IMAGE_EDGE, JPEG_QUALITY } from "@/utils/images/imageLimits"

let lastAddress = ""

// The browser's own scaler: expo-image-manipulator's browser version resamples every pixel in JavaScript.
export const takeInPhoto: PhotoIntake = async (sourceUri, extension) => {
  const source = await (await fetch(sourceUri)).blob()
  URL.revokeObjectURL(sourceUri)
  const upright = await createImageBitmap(source)
  const { width, height } = shrinkToEdge(upright, IMAGE_EDGE)
  const canvas = new OffscreenCanvas(width, height)
  const context = canvas.getContext("2d") as OffscreenCanvasRenderingContext2D
  context.imageSmoothingQuality = "medium"
  context.drawImage(upright, 0, 0, width, height)
  upright.close()
  const blob = await canvas.convertToBlob({ type: extension === "png" ? "image/png" : "image/jpeg", quality: JPEG_QUALITY })

  URL.revokeObjectURL(lastAddress)
  lastAddress = URL.createObjectURL(blob)
  return { uri: lastAddress, width, height, extension, bytes: new Uint8Array(await blob.arrayBuffer()) }
}
