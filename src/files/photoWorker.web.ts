// A worker that prepares photos, so that the editor and the form stay responsive while a batch is prepared behind them.
// It uses the browser's own scaler: expo-image-manipulator's browser version resamples every pixel in JavaScript.
import type { PreparedPhoto } from "@/files/contracts"
import type { EncodedImage, ImageExtension } from "@/types"
import { PlainError } from "@/utils/failures"
import { DRAFT_EDGE, IMAGE_EDGE, JPEG_QUALITY } from "@/utils/images/imageLimits"
import { DAMAGED_PHOTO, inspectPhoto } from "@/utils/images/inspectPhoto"
import { shrinkToEdge } from "@/utils/shape/geometry"

export type WorkerAnswer = { photo: PreparedPhoto } | { problem: string; isPlain: boolean }

const NO_HEIC = "This browser can't read HEIC photos. Save it as a JPEG first."

const encode = async (bitmap: ImageBitmap, edge: number, extension: ImageExtension): Promise<EncodedImage> => {
  const { width, height } = shrinkToEdge(bitmap, edge)
  const canvas = new OffscreenCanvas(width, height)
  const context = canvas.getContext("2d") as OffscreenCanvasRenderingContext2D
  context.imageSmoothingQuality = "medium"
  context.drawImage(bitmap, 0, 0, width, height)
  const blob = await canvas.convertToBlob({ type: extension === "png" ? "image/png" : "image/jpeg", quality: JPEG_QUALITY })
  // Frees the pixels now, not at some later garbage collection.
  canvas.transferToImageBitmap().close()
  return { width, height, extension, bytes: new Uint8Array(await blob.arrayBuffer()) }
}

const prepare = async (uri: string): Promise<PreparedPhoto> => {
  const file = await (await fetch(uri)).blob()
  const { extension, isHeic } = inspectPhoto(new Uint8Array(await file.arrayBuffer()))
  const upright = await createImageBitmap(file).catch(() => {
    throw new PlainError(isHeic ? NO_HEIC : DAMAGED_PHOTO)
  })
  try {
    const full = await encode(upright, DRAFT_EDGE, extension)
    return { full, preview: Math.max(full.width, full.height) > IMAGE_EDGE ? await encode(upright, IMAGE_EDGE, extension) : full }
  } finally {
    upright.close()
  }
}

self.onmessage = async ({ data: uri, ports: [reply] }: MessageEvent<string>) => {
  const answer = (message: WorkerAnswer, transfer: Transferable[] = []): void => reply.postMessage(message, transfer)
  await prepare(uri).then(
    (photo) => answer({ photo }, [...new Set([photo.full.bytes.buffer, photo.preview.bytes.buffer])] as ArrayBuffer[]),
    (error: Error) => answer({ problem: error.message, isPlain: error instanceof PlainError }),
  )
}
