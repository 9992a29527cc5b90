import { Image } from "expo-image"
import type { ReactElement } from "react"
import type { ImageStyle, StyleProp } from "react-native"
import { useDrawnFace } from "@/hooks/useDrawnFace"
import type { BibFace } from "@/imaging/generatedBib"

interface Props {
  face: BibFace
  /** In pixels. */
  longEdge?: number
  style: StyleProp<ImageStyle>
}

/** A generated bib, drawn afresh from its details. */
const FacePicture = ({ face, longEdge = 800, style }: Props): ReactElement => {
  const uri = useDrawnFace(face, longEdge)
  return <Image source={uri ? { uri } : undefined} accessibilityLabel="" contentFit="contain" cachePolicy="none" style={style} />
}

export default FacePicture
