import type { ReactElement } from "react"
import AppProviders from "@/components/shell/AppProviders"
import ScreenStack from "@/components/shell/ScreenStack"
import StartupGate from "@/components/shell/StartupGate"
import appStore from "@/store/appStore"

export { default as ErrorBoundary } from "@/components/shell/CrashNotice"

// A screen opened by a link has the wall behind it.
export const unstable_settings = { anchor: "(tabs)" }

const RootLayout = (): ReactElement => (
  <AppProviders store={appStore}>
    <StartupGate>
      <ScreenStack />
    </StartupGate>
  </AppProviders>
)

export default RootLayout
