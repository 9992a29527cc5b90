import { useState, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { openAppSettings } from "@/components/capture/openAppSettings"
import AppText from "@/components/ui/AppText"
import TextButton from "@/components/ui/TextButton"
import type { RefusedSource } from "@/components/capture/usePhotoSources"
import theme from "@/theme"

const EXPLANATIONS: Record<RefusedSource, string> = {
  camera: "Bib Wall needs permission to use the camera. Allow it in your settings, or add the bib another way.",
  library: "Bib Wall's access to your photos is off or limited. Allow it in your settings, or add the bib another way.",
}

const PermissionHelp = ({ source }: { source: RefusedSource }): ReactElement => {
  const [advice, setAdvice] = useState<string>()
  return (
    <View role="alert" style={styles.help}>
      <AppText>{advice ?? EXPLANATIONS[source]}</AppText>
      <TextButton label="Open Settings" onPress={async () => setAdvice(await openAppSettings())} />
    </View>
  )
}

const styles = StyleSheet.create({
  help: { gap: 10, padding: 12, borderWidth: 1, borderColor: theme.colors.border, borderRadius: theme.radii.row },
})

export default PermissionHelp
