import { Image } from "expo-image"
import type { ReactElement } from "react"
import type { StoredImageProps } from "@/components/bibs/storedImageProps"
import { useServices } from "@/hooks/useServices"

/** An image from private storage. A recycled view is blanked before it takes the next one. */
const StoredImage = ({ fileName, box, isZoomable, onLoad, onFail }: StoredImageProps): ReactElement => {
  const address = useServices().images.locate(fileName)
  return (
    <Image
      source={typeof address === "string" ? { uri: address } : undefined}
      recyclingKey={fileName}
      contentFit="contain"
      cachePolicy={isZoomable ? "none" : "memory"}
      allowDownscaling={!isZoomable}
      // Otherwise iOS decodes and caches the whole image, and only then shrinks it.
      enforceEarlyResizing={!isZoomable}
      onLoad={onLoad}
      onError={onFail}
      style={{ position: "absolute", ...box }}
    />
  )
}

export default StoredImage
