import { Buffer } from "buffer"
import type { EncodedImage } from "@/types"

export const dataUriOf = ({ bytes, extension }: EncodedImage): string =>
  `data:image/${extension === "png" ? "png" : "jpeg"};base64,${Buffer.from(bytes).toString("base64")}`
