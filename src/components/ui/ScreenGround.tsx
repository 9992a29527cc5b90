import { useIsFocused } from "expo-router"
import type { ComponentProps, ReactElement } from "react"
import DoubleTapShield from "@/components/ui/DoubleTapShield"
import Ground from "@/components/ui/Ground"

/** The ground of a screen that is navigated to. */
const ScreenGround = ({ children, ...rest }: ComponentProps<typeof Ground>): ReactElement => (
  <Ground {...rest}>
    {children}
    {useIsFocused() && <DoubleTapShield />}
  </Ground>
)

export default ScreenGround
