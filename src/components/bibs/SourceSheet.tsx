import { router } from "expo-router"
import type { ReactElement } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import PermissionHelp from "@/components/bibs/PermissionHelp"
import ChevronRow from "@/components/ui/ChevronRow"
import Copy from "@/components/ui/Copy"
import Glyph, { type GlyphName } from "@/components/ui/Glyph"
import Sheet from "@/components/ui/Sheet"
import { usePhotoSources } from "@/hooks/usePhotoSources"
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

  const row = (title: string, glyph: GlyphName, onPress: () => void): ReactElement => (
    <ChevronRow
      title={title}

      leading={<Glyph name={glyph} size={28} />}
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
          <Copy aria-live="polite">Preparing the photo…</Copy>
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
