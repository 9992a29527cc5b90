import type { WallLayout } from "@/utils/wall/wallLayout"

/** Phones load thumbnails off the JavaScript thread, so they need no head start. See the browser's twin. */
export const useLandingThumbnails = (_layout: WallLayout): void => undefined
