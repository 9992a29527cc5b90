import { useEffect, useEffectEvent, useState } from "react"
import { makePreviewPhoto, type PreviewPhoto } from "@/imaging/shapePhoto"
import type { Box, Photo } from "@/types"
import { afterNextPaint } from "@/utils/afterNextPaint"
import type { Scene } from "@/utils/shape/straightening"

interface Preview {
  previewPhoto: PreviewPhoto | undefined
  /** For a Save that comes before the preview. */
  sceneNow: () => Scene | undefined
}

/** Made only once `wanted` resolves, so that the editor draws and finds the corners first. */
export const usePreviewPhoto = (photo: Photo, placeInFrame: Box | null, wanted: Promise<void> | null): Preview => {
  const [previewPhoto, setPreviewPhoto] = useState<PreviewPhoto>()
  const make = (): PreviewPhoto | undefined => {
    try {
      return previewPhoto ?? makePreviewPhoto(photo, placeInFrame)
    } catch (error) {
      // The cut meets the same failure, and reports it.
      console.warn(error)
    }
  }

  const prepare = useEffectEvent(() => setPreviewPhoto(make()))
  useEffect(() => {
    let isMounted = true
    void wanted?.then(afterNextPaint).then(() => isMounted && prepare())
    return () => {
      isMounted = false
    }
  }, [wanted])

  return { previewPhoto, sceneNow: () => make()?.scene }
}
