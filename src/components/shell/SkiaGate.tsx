import { useEffect, useState, type ReactNode } from "react"
import { ActivityIndicator, StyleSheet } from "react-native"
import EmptyState from "@/components/ui/EmptyState"
import Screen from "@/components/ui/Screen"
import { isSkiaLoaded, loadSkia } from "@/imaging/loadSkia"
import theme from "@/theme"

/** Holds back a screen that is opened before Skia has loaded, which only happens in the browser. */
const SkiaGate = ({ children }: { children: ReactNode }): ReactNode => {
  const [status, setStatus] = useState(isSkiaLoaded() ? "loaded" : "loading")

  useEffect(() => {
    loadSkia().then(
      () => setStatus("loaded"),
      () => setStatus("failed"),
    )
  }, [])

  if (status === "loaded") return children
  return (
    <Screen>
      {status === "failed" ? (
        <EmptyState title="Part of the app didn't load" message="Your saved bibs are untouched. Reload the page." />
      ) : (
        <ActivityIndicator aria-label="Loading" size="large" color={theme.colors.gold} style={styles.spinner} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
})

export default SkiaGate
