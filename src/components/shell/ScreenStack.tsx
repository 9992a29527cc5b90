import { DefaultTheme, Stack, ThemeProvider } from "expo-router"
import { StatusBar } from "expo-status-bar"
import type { ReactElement } from "react"
import { useReducedMotion } from "react-native-reanimated"
import theme from "@/theme"

const navigationTheme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: theme.colors.background } }

const ScreenStack = (): ReactElement => (
  <ThemeProvider value={navigationTheme}>
    <StatusBar style="light" />
    <Stack screenOptions={{ headerShown: false, title: "Bib Wall", animation: useReducedMotion() ? "none" : "default" }}>
      <Stack.Screen name="(tabs)" />
      {/* A handle dragged from the edge must not swipe the editor away. */}
      <Stack.Screen name="shape" options={{ gestureEnabled: false }} />
    </Stack>
  </ThemeProvider>
)

export default ScreenStack
