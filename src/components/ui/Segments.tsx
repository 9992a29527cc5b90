import SegmentedControl, { type FontStyle } from "@react-native-segmented-control/segmented-control"
import type { ReactElement } from "react"
import { Platform, StyleSheet } from "react-native"
import { useWindowClass } from "@/hooks/useWindowClass"
import theme from "@/theme"

interface Props<Option> {
  options: readonly Option[]
  labels: Record<Option & string, string>
  chosen: Option
  onChoose: (option: Option) => void
}

// The track can't grow with its text, so the text stops growing where three labels still fit a small phone.
const LARGEST_FONT = Math.min(theme.fontSizes.body, 22)

// On iOS the control is the system's own, which can't find the app's typefaces.
const fontStyleOf = (fontFamily: string): FontStyle => ({
  color: theme.colors.text,
  fontSize: LARGEST_FONT,
  ...(Platform.OS !== "ios" && { fontFamily, fontWeight: "normal" }),
})

const Segments = <Option extends string>({ options, labels, chosen, onChoose }: Props<Option>): ReactElement => {
  const { textScale } = useWindowClass()
  const values = options.map((option) => labels[option])
  return (
    <SegmentedControl
      values={values}
      // On Android the library reads these out as the labels. Its types leave the prop out.
      {...{ testIDS: values }}
      selectedIndex={options.indexOf(chosen)}
      onChange={({ nativeEvent }) => onChoose(options[nativeEvent.selectedSegmentIndex])}
      appearance="light"
      backgroundColor={theme.colors.card}
      tintColor={theme.colors.row}
      fontStyle={fontStyleOf(theme.fonts.regular)}
      activeFontStyle={fontStyleOf(theme.fonts.medium)}
      sliderStyle={styles.slider}
      tabStyle={styles.tab}
      style={[styles.track, { height: Math.max(theme.touchTarget, 30 * textScale) }]}
    />
  )
}

const styles = StyleSheet.create({
  track: { borderRadius: theme.radii.banner, outlineWidth: 1, outlineColor: theme.colors.border, outlineStyle: "solid" },
  slider: { borderRadius: theme.radii.control, borderWidth: 1, borderColor: theme.colors.text },
  tab: { alignSelf: "stretch" },
})

export default Segments
