import { router } from "expo-router"
import { useState, type ReactElement } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import FlipCard from "@/components/bibs/FlipCard"
import RestyleSheet from "@/components/bibs/RestyleSheet"
import AddNextBib from "@/components/capture/AddNextBib"
import SourceSheet from "@/components/capture/SourceSheet"
import ButtonRow from "@/components/ui/ButtonRow"
import ConfirmDialog from "@/components/ui/ConfirmDialog"
import IconButton from "@/components/ui/IconButton"
import { goBack } from "@/components/ui/goBack"
import TitledScreen from "@/components/ui/TitledScreen"
import TextButton from "@/components/ui/TextButton"
import { useAppDispatch } from "@/hooks/storeHooks"
import { useWindowClass } from "@/hooks/useWindowClass"
import { deleteBib, setFavorite } from "@/reducers/bibsSlice"
import theme from "@/theme"
import type { Bib } from "@/types"

type Overlay = "replace" | "restyle" | "delete"

const BibDetail = ({ bib, isJustAdded }: { bib: Bib; isJustAdded: boolean }): ReactElement => {
  const dispatch = useAppDispatch()
  const [overlay, setOverlay] = useState<Overlay>()
  const { isShort } = useWindowClass()
  const isGenerated = bib.front.kind === "GENERATED"
  const close = (): void => setOverlay(undefined)

  const remove = async (): Promise<void> => {
    close()
    if (await dispatch(deleteBib(bib.id))) goBack()
  }

  const favorite = (
    <IconButton
      icon={bib.isFavorite ? "star" : "star-outline"}
      label={bib.isFavorite ? "Remove from favorites" : "Add to favorites"}
      color={bib.isFavorite ? theme.colors.gold : theme.colors.onBackground}
      onPress={() => dispatch(setFavorite(bib.id, !bib.isFavorite))}
    />
  )
  const replaceButton = (
    <TextButton look={isGenerated ? "main" : "outline"} label="Replace photo" onPress={() => setOverlay("replace")} />
  )

  return (
    <TitledScreen title={bib.name} right={favorite}>
      <ScrollView contentContainerStyle={[styles.content, isShort && styles.sideBySide]}>
        <View style={isShort ? styles.cardBeside : styles.cardAbove}>
          {/* A new front turns the card to show it. */}
          <FlipCard key={bib.front.style ?? bib.front.fileName} bib={bib} />
        </View>
        <View style={isShort ? styles.actionsBeside : styles.actionsBelow}>
          {isGenerated && replaceButton}
          <ButtonRow>
            <TextButton look="outline" label="Edit" onPress={() => router.navigate(`/edit/${bib.id}`)} />
            {isGenerated ? (
              <TextButton look="outline" label="Change style" onPress={() => setOverlay("restyle")} />
            ) : (
              replaceButton
            )}
            <TextButton look="outline" label="Delete" onPress={() => setOverlay("delete")} />
          </ButtonRow>
          {isJustAdded && <AddNextBib look={isGenerated ? "outline" : "main"} />}
        </View>
      </ScrollView>

      {overlay === "replace" && <SourceSheet bib={bib} onClose={close} />}
      {overlay === "restyle" && <RestyleSheet bib={bib} onClose={close} />}
      {overlay === "delete" && (
        <ConfirmDialog
          title="Delete this bib?"
          message={`“${bib.name}” and its images will be removed from this device. This can't be undone.`}
          confirmLabel="Delete"
          onConfirm={remove}
          onCancel={close}
        />
      )}
    </TitledScreen>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: theme.gap, paddingTop: 4, paddingBottom: theme.gap },
  sideBySide: { flexDirection: "row", gap: theme.gap, paddingBottom: 0 },
  actionsBelow: { width: "100%", maxWidth: theme.contentWidth, alignSelf: "center", gap: 8 },
  cardAbove: { flexGrow: 1 },
  cardBeside: { flex: 1 },
  actionsBeside: { width: "36%", gap: 8, paddingBottom: theme.gap },
})

export default BibDetail
