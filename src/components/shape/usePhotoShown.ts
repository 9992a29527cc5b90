import { useState } from "react"
import { afterNextPaint } from "@/utils/afterNextPaint"

/** A promise that the photo is on screen, and the function that keeps it. Decoding it for Skia would hold that up. */
export const usePhotoShown = (): [shown: Promise<void>, onLoaded: () => void] =>
  useState((): [Promise<void>, () => void] => {
    let onLoaded = (): void => undefined
    const loaded = new Promise<void>((resolve) => (onLoaded = resolve))
    return [loaded.then(afterNextPaint), onLoaded]
  })[0]
