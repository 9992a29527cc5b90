// A worker that prepares photos, so that the editor and the form stay responsive while a batch is prepared behind them.
// It uses the browser's own scaler: expo-image-manipulator's browser version resamples every pixel in JavaScript.
import type { PreparedPhoto } from "@/files/contracts"
import { preparePhoto, type Decode } from "@/files/preparePhoto"
import type { EncodedImage, ImageExtension, Size } from "@/types"
import { PlainError } from "@/utils/failures"
import { JPEG_QUALITY } from "@/utils/images/imageLimits"
import type { Turn } from "@/utils/images/photoTurn"
import { turnSize } from "@/utils/shape/geometry"

export type WorkerAnswer = { photo: PreparedPhoto } | { problem: string; isPlain: boolean }

const encode = async (bitmap: ImageBitmap, turn: Turn, size: Size, extension: ImageExtension): Promise<EncodedImage> => {
  const canvas = new OffscreenCanvas(size.width, size.height)
  const context = canvas.getContext("2d") as OffscreenCanvasRenderingContext2D
  context.imageSmoothingQuality = "medium"
  context.translate(size.width / 2, size.height / 2)
  context.rotate((turn.quarterTurns * Math.PI) / 2)
  context.scale(turn.isMirrored ? -1 : 1, 1)
  const { width, height } = turnSize(size, turn.quarterTurns)
  context.drawImage(bitmap, -width / 2, -height / 2, width, height)
  const blob = await canvas.convertToBlob({ type: extension === "png" ? "image/png" : "image/jpeg", quality: JPEG_QUALITY })
  // Frees the pixels now, not at some later garbage collection.
  canvas.transferToImageBitmap().close()
  return { ...size, extension, bytes: new Uint8Array(await blob.arrayBuffer()) }
}

const prepare = async (uri: string): Promise<PreparedPhoto> => {
  const picked = await (await fetch(uri)).blob()
  const file = new Uint8Array(await picked.arrayBuffer())
  let held: ImageBitmap | undefined
  const decode: Decode = async (bytes, turn) => {
    // With a copy of each photo, Chromium's memory grows through a sitting.
    const source = bytes === file ? picked : new Blob([bytes as Uint8Array<ArrayBuffer>])
    const bitmap = await createImageBitmap(source).catch(() => null)
    if (!bitmap) return null
    held = bitmap
    return { ...turnSize(bitmap, turn.quarterTurns), encode: (size, extension) => encode(bitmap, turn, size, extension) }
  }
  return preparePhoto(file, 0, decode).finally(() => held?.close())
}

self.onmessage = async ({ data: uri, ports: [reply] }: MessageEvent<string>) => {
  const answer = (message: WorkerAnswer, transfer: Transferable[] = []): void => reply.postMessage(message, transfer)
  await prepare(uri).then(
    (photo) => answer({ photo }, [...new Set([photo.full.bytes.buffer, photo.preview.bytes.buffer])] as ArrayBuffer[]),
    (error: Error) => answer({ problem: error.message, isPlain: error instanceof PlainError }),
  )
}
