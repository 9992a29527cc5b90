import type { ReactElement } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import PermissionHelp from "@/components/capture/PermissionHelp"
import { SOURCE_ICONS } from "@/components/capture/sourceIcons"
import type { PhotoSources } from "@/components/capture/usePhotoSources"
import AppText from "@/components/ui/AppText"
import ChevronRow from "@/components/ui/ChevronRow"
import Icon from "@/components/ui/Icon"
import Sheet from "@/components/ui/Sheet"
import theme from "@/theme"

interface Props {
  title: string
  sources: PhotoSources
  onClose: () => void
}

/** The sheet that offers the camera, the library and, for a new bib, the generator. */
const SourceChoices = ({ title, sources, onClose }: Props): ReactElement => {
  const { refused, isPreparing, isForNewBib } = sources
  const row = (label: string, source: keyof typeof SOURCE_ICONS): ReactElement => (
    <ChevronRow
      title={label}
      leading={<Icon name={SOURCE_ICONS[source]} size={28} />}
      isDisabled={isPreparing}
      onPress={sources[source]}
    />
  )
  const close = (): void => {
    sources.cancel()
    onClose()
  }

  return (
    <Sheet title={title} onClose={close}>
      {refused && <PermissionHelp key={refused} source={refused} />}
      {isPreparing && (
        <View style={styles.preparing}>
          <ActivityIndicator aria-hidden color={theme.colors.link} />
          <AppText aria-live="polite">Preparing the photo…</AppText>
        </View>
      )}
      {row("Camera", "camera")}
      {row("Photo library", "library")}
      {isForNewBib && row("Generate bib", "generated")}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  preparing: { flexDirection: "row", alignItems: "center", gap: 10 },
})

export default SourceChoices
