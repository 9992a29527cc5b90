import type { ReactElement, ReactNode } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import type { Size } from "@/types"
import { fitInside } from "@/utils/shape/geometry"

const WIDEST = 280
const FRACTION_OF_WINDOW = 0.22

/** The place for the bib above a form. */
const PreviewFrame = ({ of, children }: { of: Size; children: (size: Size) => ReactNode }): ReactElement => {
  const size = fitInside(of, { width: WIDEST, height: useWindowDimensions().height * FRACTION_OF_WINDOW })
  return (
    <View testID="bib-preview" accessible role="img" aria-label="The bib" style={[styles.frame, size]}>
      {children(size)}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { alignSelf: "center" },
})

export default PreviewFrame
