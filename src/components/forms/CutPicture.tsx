import { Image } from "expo-image"
import { useMemo, type ReactElement } from "react"
import type { EncodedImage, Size } from "@/types"
import { dataUriOf } from "@/utils/images/dataUri"

/** A bib that has been cut, and isn't stored yet. */
const CutPicture = ({ image, size }: { image: EncodedImage; size: Size }): ReactElement => {
  const source = useMemo(() => ({ uri: dataUriOf(image) }), [image])
  return <Image source={source} accessibilityLabel="" cachePolicy="none" allowDownscaling={false} style={size} />
}

export default CutPicture
