import type { Size } from "@/types"

/** Four bytes a pixel: red, green, blue, alpha. */
export interface Pixels extends Size {
  rgba: Uint8Array
}
