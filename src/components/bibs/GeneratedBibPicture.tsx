import { Image } from "expo-image"
import type { ReactElement } from "react"
import type { ImageStyle, StyleProp } from "react-native"
import { useGeneratedBibImage } from "@/components/bibs/useGeneratedBibImage"
import type { GeneratedBibContent } from "@/imaging/generatedBib"

interface Props {
  content: GeneratedBibContent
  /** In pixels. */
  longEdge?: number
  style: StyleProp<ImageStyle>
  onLoad?: () => void
}

/** A generated bib, drawn afresh from its details. */
const GeneratedBibPicture = ({ content, longEdge = 800, style, onLoad }: Props): ReactElement => {
  const uri = useGeneratedBibImage(content, longEdge)
  return (
    <Image
      source={uri ? { uri } : undefined}
      accessibilityLabel=""
      contentFit="contain"
      cachePolicy="none"
      allowDownscaling={false}
      onLoad={onLoad}
      style={style}
    />
  )
}

export default GeneratedBibPicture
