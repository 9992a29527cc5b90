import { useEffectEvent, useLayoutEffect, useRef, type ReactElement } from "react"
import type { StoredImageProps } from "@/components/bibs/storedImageProps"
import { useServices } from "@/hooks/useServices"

// In the browser a file's address comes later. It is set on the element itself, which spares each tile a second render.
const StoredImage = ({ fileName, box, onLoad, onFail }: StoredImageProps): ReactElement => {
  const { images } = useServices()
  const element = useRef<HTMLImageElement>(null)
  const fail = useEffectEvent(onFail)

  useLayoutEffect(() => {
    const image = element.current
    if (!image || image.dataset.shows === fileName) return
    let isWanted = true
    const show = (address: string): void => {
      if (!isWanted) return
      image.src = address
      image.dataset.shows = fileName
    }
    const isRecycled = image.hasAttribute("src")
    const address = images.locate(fileName)
    if (typeof address === "string") show(address)
    // Unless the new image was at hand, the browser would go on showing the previous bib until it has loaded.
    if (typeof address !== "string" || (isRecycled && !image.complete)) {
      image.removeAttribute("src")
      delete image.dataset.shows
      Promise.resolve(address).then(show, () => isWanted && fail())
    }
    return () => {
      isWanted = false
    }
  }, [images, fileName])

  return (
    <img
      ref={element}
      alt=""
      draggable={false}
      onLoad={onLoad}
      onError={onFail}
      style={{ position: "absolute", objectFit: "contain", contain: "strict", ...box }}
    />
  )
}

export default StoredImage
