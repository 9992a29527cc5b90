import type { ViewStyle } from "react-native"
import theme from "@/theme"

/** A page's content: one column, no wider than is easy to read. */
export const columnStyle: ViewStyle = {
  width: "100%",
  maxWidth: theme.contentWidth,
  alignSelf: "center",
  padding: theme.gap,
  gap: 12,
}
