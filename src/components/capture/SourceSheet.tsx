import { router } from "expo-router"
import type { ReactElement } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import PermissionHelp from "@/components/capture/PermissionHelp"
import ChevronRow from "@/components/ui/ChevronRow"
import AppText from "@/components/ui/AppText"
import Icon, { type IconName } from "@/components/ui/Icon"
import Sheet from "@/components/ui/Sheet"
import { usePhotoSources } from "@/components/capture/usePhotoSources"
import theme from "@/theme"
import type { Bib } from "@/types"

interface Props {
  /** The bib whose photo is being replaced. Without one, a new bib is added. */
  bib?: Bib
  onClose: () => void
}

const SourceSheet = ({ bib, onClose }: Props): ReactElement => {
  const { refused, isPreparing, fromCamera, fromLibrary, fromOriginal } = usePhotoSources(bib?.id, onClose)

  const generate = (): void => {
    onClose()
    router.navigate("/generate")
  }

  const row = (title: string, icon: IconName, onPress: () => void): ReactElement => (
    <ChevronRow
      title={title}

      leading={<Icon name={icon} size={28} />}
      isDisabled={isPreparing}
      onPress={onPress}
    />
  )

  return (
    <Sheet title={bib ? "Replace photo" : "Add a bib"} onClose={onClose}>
      {refused && <PermissionHelp key={refused} source={refused} />}
      {isPreparing && (
        <View style={styles.preparing}>
          <ActivityIndicator aria-hidden color={theme.colors.link} />
          <AppText aria-live="polite">Preparing the photo…</AppText>
        </View>
      )}
      {row("Camera", "camera-outline", fromCamera)}
      {row("Photo library", "image-outline", fromLibrary)}
      {!bib && row("Generate bib", "auto-fix", generate)}
      {bib?.front.originalFileName ? row("Adjust shape", "vector-square", () => fromOriginal(bib.id)) : null}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  preparing: { flexDirection: "row", alignItems: "center", gap: 10 },
})

export default SourceSheet
