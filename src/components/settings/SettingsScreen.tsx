import { router } from "expo-router"
import type { ReactElement } from "react"
import { ScrollView } from "react-native"
import BackupRows from "@/components/settings/BackupRows"
import StorageNote from "@/components/settings/StorageNote"
import UnitPanel from "@/components/settings/UnitPanel"
import ChevronRow from "@/components/ui/ChevronRow"
import { columnStyle } from "@/components/ui/columnStyle"
import TitledScreen from "@/components/ui/TitledScreen"

const SettingsScreen = (): ReactElement => (
  <TitledScreen title="Settings">
    <ScrollView contentContainerStyle={columnStyle}>
      <UnitPanel />
      <ChevronRow title="Runners" onPress={() => router.navigate("/runners")} />
      <BackupRows />
      <StorageNote />
    </ScrollView>
  </TitledScreen>
)

export default SettingsScreen
