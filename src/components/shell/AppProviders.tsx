import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { PaperProvider } from "react-native-paper"
import { useReducedMotion } from "react-native-reanimated"
import { Provider } from "react-redux"
import BackupFlow from "@/components/backup/BackupFlow"
import AwakeWhileBusy from "@/components/shell/AwakeWhileBusy"
import { paperTheme } from "@/components/shell/paperTheme"
import Banner from "@/components/ui/Banner"
import BehindOverlays from "@/components/ui/BehindOverlays"
import DoubleTapGuard from "@/components/ui/DoubleTapGuard"
import { ServicesContext } from "@/hooks/useServices"
import type { AppStore } from "@/store/createAppStore"
import theme from "@/theme"

const stillPaperTheme = { ...paperTheme, animation: { scale: 0 } }

const AppProviders = ({ store, children }: { store: AppStore; children: ReactNode }): ReactElement => (
  <GestureHandlerRootView style={styles.root}>
    <DoubleTapGuard>
      <Provider store={store}>
        <ServicesContext value={store.services}>
          <KeyboardProvider preload={false}>
            <PaperProvider theme={useReducedMotion() ? stillPaperTheme : paperTheme}>
              <BehindOverlays>{children}</BehindOverlays>
              <BackupFlow />
              <Banner />
              <AwakeWhileBusy />
            </PaperProvider>
          </KeyboardProvider>
        </ServicesContext>
      </Provider>
    </DoubleTapGuard>
  </GestureHandlerRootView>
)

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: theme.colors.background },
})

export default AppProviders
