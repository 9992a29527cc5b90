// Loads the wall's first thumbnails while the screens around them are being rendered.
import appStore from "@/store/appStore"

const FIRST_ROWS_BIBS = 25

const stopWatching = appStore.subscribe(() => {
  const { startup, bibs } = appStore.getState()
  if (startup.status !== "ready") return
  stopWatching()
  for (const { front } of bibs.slice(0, FIRST_ROWS_BIBS)) {
    if (!front.thumbnailFileName) continue
    // A missing one is its tile's concern.
    Promise.resolve(appStore.services.images.locate(front.thumbnailFileName)).then(
      (address) => (new Image().src = address),
      () => undefined,
    )
  }
})
