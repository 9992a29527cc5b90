import { useId, useLayoutEffect, type ReactElement, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { Portal } from "react-native-paper"
import { ignoreSecondTap } from "@/components/ui/doubleTap"
import { useObservable } from "@/components/ui/observable"
import { openOverlays, outOfReach } from "@/components/ui/overlays"

interface Props {
  title: string
  onDismiss?: () => void
  children: ReactNode
}

/** The layer that holds a sheet or a dialog. While it is mounted, nothing beneath it can be reached. */
const Overlay = ({ title, onDismiss, children }: Props): ReactElement => {
  const id = useId()
  const isCovered = useObservable(openOverlays).slice(0, -1).includes(id)

  useLayoutEffect(() => {
    openOverlays.set([...openOverlays.get(), id])
    ignoreSecondTap()
    return () => {
      openOverlays.set(openOverlays.get().filter((other) => other !== id))
      ignoreSecondTap()
    }
  }, [id])

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        {...outOfReach(isCovered)}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  )
}

export default Overlay
