import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import ToolbarButton from "@/components/ui/ToolbarButton"
import { useWindowClass } from "@/hooks/useWindowClass"
import theme from "@/theme"
import { canUndo, type Edit, type Editing } from "@/utils/shape/shapeEditing"

interface Props {
  editing: Editing
  onEdit: (edit: Edit) => void
  onReset: () => void
}

/** The tools of both modes. */
const EditorToolbar = ({ editing, onEdit, onReset }: Props): ReactElement => {
  const { isBrightened } = editing
  const { hasLargeText } = useWindowClass()
  return (
    <View style={[styles.bar, hasLargeText && styles.spaced]}>
      <ToolbarButton
        role="switch"
        aria-checked={isBrightened}
        icon={isBrightened ? "toggle-switch" : "toggle-switch-off-outline"}
        color={isBrightened ? theme.colors.gold : undefined}
        label="Brighten"
        onPress={() => onEdit({ type: "brighten", isOn: !isBrightened })}
        style={hasLargeText && styles.inLine}
      />
      <ToolbarButton icon="rotate-left" label="Turn left" onPress={() => onEdit({ type: "rotate", by: -1 })} />
      <ToolbarButton icon="rotate-right" label="Rotate" onPress={() => onEdit({ type: "rotate", by: 1 })} />
      <ToolbarButton icon="undo-variant" label="Undo" disabled={!canUndo(editing)} onPress={() => onEdit({ type: "undo" })} />
      <ToolbarButton icon="auto-fix" label="Reset" onPress={onReset} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -10, marginTop: -6 },
  // Without their icons, labels that are close would read as one.
  spaced: { columnGap: 24 },
  inLine: { flexDirection: "row", gap: 6 },
})

export default EditorToolbar
