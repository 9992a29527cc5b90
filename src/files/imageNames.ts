import type { ImageExtension } from "@/types"

export const extensionOf = (fileName: string): ImageExtension => (fileName.endsWith(".png") ? "png" : "jpg")
