import { configureFonts, MD3LightTheme, type MD3Theme } from "react-native-paper"
import { TEXT_SCALE } from "@/textScale"
import theme from "@/theme"

const { colors, fonts } = theme

const inOurTypefaces = Object.fromEntries(
  Object.entries(MD3LightTheme.fonts).flatMap(([variant, font]) =>
    "fontSize" in font
      ? [
          [
            variant,
            {
              fontFamily: font.fontWeight === "400" ? fonts.regular : fonts.medium,
              fontWeight: "400" as const,
              fontSize: font.fontSize * TEXT_SCALE,
              lineHeight: font.lineHeight * TEXT_SCALE,
              letterSpacing: 0,
            },
          ],
        ]
      : [],
  ),
)

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: inOurTypefaces }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.link,
    error: colors.danger,
    background: colors.card,
    surface: colors.card,
    surfaceVariant: colors.row,
    secondaryContainer: colors.row,
    onSurface: colors.text,
    onSurfaceVariant: colors.textMuted,
    onSecondaryContainer: colors.text,
    outline: colors.border,
    backdrop: colors.scrim,
  },
}
