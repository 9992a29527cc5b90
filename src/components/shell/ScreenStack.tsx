import { DefaultTheme, Stack, ThemeProvider } from "expo-router"
import { StatusBar } from "expo-status-bar"
import { useEffect, type ReactElement } from "react"
import { useReducedMotion } from "react-native-reanimated"
import SkiaGate from "@/components/shell/SkiaGate"
import { loadSkia } from "@/imaging/loadSkia"
import theme from "@/theme"

// These draw only through the services, which wait for Skia themselves.
const UNGATED_ROUTES = ["(tabs)", "bib/[raceId]"]
// The wall's first tiles come first.
const SKIA_DELAY_MS = 2500

const navigationTheme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: theme.colors.background } }

const ScreenStack = (): ReactElement => {
  useEffect(() => {
    // Whatever needs Skia reports its failure.
    const timer = setTimeout(() => loadSkia().catch(() => undefined), SKIA_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="light" />
      <Stack
        screenOptions={{ headerShown: false, title: "Bib Wall", animation: useReducedMotion() ? "none" : "default" }}
        screenLayout={({ route, children }) => (UNGATED_ROUTES.includes(route.name) ? children : <SkiaGate>{children}</SkiaGate>)}
      >
        <Stack.Screen name="(tabs)" />
        {/* A handle dragged from the edge must not swipe the editor away. */}
        <Stack.Screen name="shape" options={{ gestureEnabled: false }} />
      </Stack>
    </ThemeProvider>
  )
}

export default ScreenStack
