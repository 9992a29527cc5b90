import { useState, type ReactElement } from "react"
import { Keyboard, StyleSheet, View } from "react-native"
import EnlargedPhoto from "@/components/forms/EnlargedPhoto"
import PreviewFrame from "@/components/forms/PreviewFrame"
import type { RaceFormState } from "@/components/forms/useRaceForm"
import type { FormPhoto } from "@/components/forms/ZoomedPhoto"
import Tappable from "@/components/ui/Tappable"
import { useWindowClass } from "@/hooks/useWindowClass"
import theme from "@/theme"
import { afterNextPaint } from "@/utils/afterNextPaint"
import { fitInside } from "@/utils/shape/geometry"

const SMALL = { width: 96, height: 68 }

interface Props {
  race: RaceFormState
  photo: FormPhoto
  /** The one in the title bar, which stays while the form scrolls. */
  isSmall?: boolean
}

/** The bib that people type from. A tap enlarges it, and closing that returns to the same field. */
const PhotoButton = ({ race: { inputs, activeField }, photo, isSmall }: Props): ReactElement => {
  const [isEnlarged, setEnlarged] = useState(false)
  const { isShort } = useWindowClass()
  const smallSize = fitInside(photo.size, isShort ? { ...SMALL, height: theme.touchTarget } : SMALL)

  const open = (): void => {
    Keyboard.dismiss()
    setEnlarged(true)
  }

  // The field can take the focus only once the picture has gone.
  const close = async (): Promise<void> => {
    setEnlarged(false)
    await afterNextPaint()
    if (activeField) inputs.get(activeField)?.focus()
  }

  return (
    <>
      <Tappable aria-label={isSmall ? "Enlarge the bib" : "The bib"} onPress={open} style={isSmall ? styles.small : styles.large}>
        {isSmall ? (
          <View style={smallSize}>{photo.draw(smallSize)}</View>
        ) : (
          <PreviewFrame of={photo.size}>{photo.draw}</PreviewFrame>
        )}
      </Tappable>
      {isEnlarged && <EnlargedPhoto photo={photo} onClose={close} />}
    </>
  )
}

const styles = StyleSheet.create({
  small: {
    minWidth: theme.touchTarget,
    minHeight: theme.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    padding: 4,
  },
  large: { alignSelf: "center" },
})

export default PhotoButton
