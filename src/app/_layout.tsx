import type { ReactElement } from "react"
import AppProviders from "@/components/shell/AppProviders"
import CrashScreen from "@/components/shell/CrashScreen"
import ScreenStack from "@/components/shell/ScreenStack"
import StartupGate from "@/components/shell/StartupGate"
import appStore from "@/store/appStore"

export const ErrorBoundary = CrashScreen

// A screen opened by a link has the wall behind it, and one that throws takes no other with it.
export const unstable_settings = { anchor: "(tabs)", screenErrorBoundary: CrashScreen }

const RootLayout = (): ReactElement => (
  <AppProviders store={appStore}>
    <StartupGate>
      <ScreenStack />
    </StartupGate>
  </AppProviders>
)

export default RootLayout
