import { useEffectEvent, useLayoutEffect, useRef, type ReactElement } from "react"
import type { StoredImageProps } from "@/components/bibs/storedImageProps"
import { useAppDispatch } from "@/hooks/storeHooks"
import { locateImage } from "@/reducers/imagesSlice"

// In the browser a file's address comes later. It is set on the element itself, which spares each tile a second render.
const StoredImage = ({ fileName, box, onFail }: StoredImageProps): ReactElement => {
  const dispatch = useAppDispatch()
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
    // Or the browser goes on showing the previous bib until the next has loaded.
    image.removeAttribute("src")
    delete image.dataset.shows
    const address = dispatch(locateImage(fileName))
    if (typeof address === "string") show(address)
    else address.then(show, () => isWanted && fail())
    return () => {
      isWanted = false
    }
  }, [dispatch, fileName])

  return (
    <img ref={element} alt="" draggable={false} onError={onFail} style={{ position: "absolute", objectFit: "contain", ...box }} />
  )
}

export default StoredImage
