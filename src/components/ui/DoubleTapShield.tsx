import { useEffect, useState, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { lastTouch } from "@/components/ui/lastTouch"

const DOUBLE_TAP_MS = 450
const SIZE = 64

/** Covers, for a moment, the spot whose tap opened a screen or dialog, so that a second tap can't press what lies there now. */
const DoubleTapShield = (): ReactElement | null => {
  const [touch, setTouch] = useState(() => (Date.now() - lastTouch.time < DOUBLE_TAP_MS ? { ...lastTouch } : null))

  useEffect(() => {
    if (!touch) return
    const timer = setTimeout(() => setTouch(null), touch.time + DOUBLE_TAP_MS - Date.now())
    return () => clearTimeout(timer)
  }, [touch])

  return touch && <View collapsable={false} style={[styles.shield, { left: touch.x - SIZE / 2, top: touch.y - SIZE / 2 }]} />
}

const styles = StyleSheet.create({
  shield: { position: "absolute", zIndex: 10, width: SIZE, height: SIZE },
})

export default DoubleTapShield
