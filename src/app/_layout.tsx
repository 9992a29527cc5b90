import type { ReactElement } from "react"
import AppProviders from "@/components/shell/AppProviders"
import CrashNotice from "@/components/shell/CrashNotice"
import ScreenStack from "@/components/shell/ScreenStack"
import StartupGate from "@/components/shell/StartupGate"
import appStore from "@/store/appStore"

export const ErrorBoundary = CrashNotice

// A screen opened by a link has the wall behind it, and one that throws takes no other with it.
export const unstable_settings = { anchor: "(tabs)", screenErrorBoundary: CrashNotice }

const RootLayout = (): ReactElement => (
  <AppProviders store={appStore}>
    <StartupGate>
      <ScreenStack />
    </StartupGate>
  </AppProviders>
)

export default RootLayout
