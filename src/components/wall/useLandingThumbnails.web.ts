import { useEffect, useState } from "react"
import { useServices } from "@/hooks/useServices"
import type { WallLayout } from "@/utils/wall/wallLayout"
import { landingBibs } from "@/utils/wall/wallPlace"
import { isDrawnWhole } from "@/utils/wall/wallSlices"

const MOST_HELD = 2000
const BATCH = 8
// The tiles that show come first.
const HEAD_START_MS = 1500

/** In the browser, loading its thumbnails is most of a jump's time. So those that a jump lands on are loaded ahead, and held. */
export const useLandingThumbnails = (layout: WallLayout): void => {
  const { images } = useServices()
  const [held] = useState(() => new Map<string, HTMLImageElement>())

  useEffect(() => {
    if (isDrawnWhole(layout)) return
    let isWanted = true
    const hold = async (name: string): Promise<void> => {
      const image = Object.assign(new Image(), { src: await images.locate(name) })
      held.set(name, image)
      await new Promise((settle) => Object.assign(image, { onload: settle, onerror: settle }))
    }
    const timer = setTimeout(async () => {
      const bibs = landingBibs(layout).slice(0, MOST_HELD)
      const names = new Set(bibs.flatMap(({ front }) => front.thumbnailFileName ?? []))
      for (const name of held.keys()) if (!names.has(name)) held.delete(name)
      const missing = [...names].filter((name) => !held.has(name))
      while (isWanted && missing.length > 0) await Promise.allSettled(missing.splice(0, BATCH).map(hold))
    }, HEAD_START_MS)
    return () => {
      isWanted = false
      clearTimeout(timer)
    }
  }, [images, held, layout])
}
