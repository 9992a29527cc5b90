import type { ReactElement } from "react"
import { StyleSheet, Text, type TextProps } from "react-native"
import theme from "@/theme"

interface Props extends TextProps {
  variant?: keyof typeof styles
  /** Navy unless given, for cards, rows and sheets. */
  color?: string
}

/** All of the app's text, in the theme's sizes and typefaces. */
const AppText = ({ variant = "body", color = theme.colors.text, style, ...rest }: Props): ReactElement => (
  <Text {...rest} style={[styles[variant], { color, minWidth: 0 }, style]} />
)

const { fonts, fontSizes } = theme

const styles = StyleSheet.create({
  display: { fontFamily: fonts.bold, fontSize: fontSizes.display },
  title: { fontFamily: fonts.bold, fontSize: fontSizes.title },
  heading: { fontFamily: fonts.bold, fontSize: fontSizes.heading },
  strong: { fontFamily: fonts.medium, fontSize: fontSizes.body },
  body: { fontFamily: fonts.regular, fontSize: fontSizes.body },
  label: { fontFamily: fonts.medium, fontSize: fontSizes.small },
  small: { fontFamily: fonts.regular, fontSize: fontSizes.small },
})

export default AppText
