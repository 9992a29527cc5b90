import { Image } from "expo-image"
import type { ReactElement } from "react"
import theme from "@/theme"
import type { Size } from "@/types"
import { turnSize } from "@/utils/shape/geometry"

interface Props {
  uri: string
  quarterTurns: number
  /** The box that the photo fills once it is turned. */
  size: Size
  onLoadEnd?: () => void
}

const TurnedPhoto = ({ uri, quarterTurns, size, onLoadEnd }: Props): ReactElement => {
  const unturned = turnSize(size, quarterTurns)
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      contentFit="fill"
      cachePolicy="none"
      // Otherwise a zoom would enlarge a copy that was shrunk to the view.
      allowDownscaling={false}
      draggable={false}
      onLoadEnd={onLoadEnd}
      style={{
        position: "absolute",
        left: (size.width - unturned.width) / 2,
        top: (size.height - unturned.height) / 2,
        ...unturned,
        backgroundColor: theme.colors.backgroundRaised,
        transform: [{ rotate: `${90 * quarterTurns}deg` }],
      }}
    />
  )
}

export default TurnedPhoto
