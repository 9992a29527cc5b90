import { router } from "expo-router"
import { useState, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import RestyleSheet from "@/components/bibs/RestyleSheet"
import SourceSheet from "@/components/capture/SourceSheet"
import { useAdjustShape } from "@/components/capture/useAdjustShape"
import ConfirmDialog from "@/components/ui/ConfirmDialog"
import ToolbarButton from "@/components/ui/ToolbarButton"
import { useWindowClass } from "@/hooks/useWindowClass"
import theme from "@/theme"
import type { Bib } from "@/types"

interface Props {
  bib: Bib
  /** False where the screen has another main action. */
  suggestsPhoto: boolean
  /** Called as an action on the picture begins. */
  onChangePicture: () => void
  onDelete: () => void
}

/** What can be done to the bib in view. Every bib has four actions, so the bar keeps its height from page to page. */
const BibToolbar = ({ bib, suggestsPhoto, onChangePicture, onDelete }: Props): ReactElement => {
  const [overlay, setOverlay] = useState<"replace" | "restyle" | "delete">()
  const adjustShape = useAdjustShape()
  const isGenerated = bib.front.kind === "GENERATED"
  const isPhotoMain = isGenerated && suggestsPhoto
  const style = useWindowClass().isShort && styles.half
  const close = (): void => setOverlay(undefined)

  const onPicture = (action: () => unknown) => (): void => {
    onChangePicture()
    action()
  }
  const confirmDelete = (): void => {
    close()
    onDelete()
  }

  return (
    <View style={styles.bar}>
      <ToolbarButton icon="pencil-outline" label="Edit" style={style} onPress={() => router.navigate(`/edit/${bib.id}`)} />
      {isGenerated ? (
        <ToolbarButton
          icon="palette-outline"
          label="Change style"
          style={style}
          onPress={onPicture(() => setOverlay("restyle"))}
        />
      ) : (
        <ToolbarButton icon="vector-square" label="Adjust shape" style={style} onPress={onPicture(() => adjustShape(bib.id))} />
      )}
      <ToolbarButton
        icon="camera-outline"
        label="Replace photo"
        color={isPhotoMain ? theme.colors.text : undefined}
        style={[style, isPhotoMain && styles.main]}
        onPress={onPicture(() => setOverlay("replace"))}
      />
      <ToolbarButton icon="trash-can-outline" label="Delete" style={style} onPress={() => setOverlay("delete")} />

      {overlay === "replace" && <SourceSheet bib={bib} onClose={close} />}
      {overlay === "restyle" && <RestyleSheet bib={bib} onClose={close} />}
      {overlay === "delete" && (
        <ConfirmDialog
          title="Delete this bib?"
          message={`“${bib.name}” and its images will be removed from this device. This can't be undone.`}
          confirmLabel="Delete"
          onConfirm={confirmDelete}
          onCancel={close}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: theme.colors.backgroundRaised,
  },
  half: { minWidth: "50%" },
  main: { backgroundColor: theme.colors.action },
})

export default BibToolbar
