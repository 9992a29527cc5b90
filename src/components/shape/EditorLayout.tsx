import type { ReactElement, ReactNode } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import { useFrameSize } from "@/hooks/useFrameSize"
import { useWindowClass } from "@/hooks/useWindowClass"
import theme from "@/theme"
import type { Size } from "@/types"

interface Props {
  modes: ReactNode
  stage: (size: Size) => ReactNode
  /** The tools, which scroll where large text needs it. */
  children: ReactNode
  actions: ReactNode
  mainAction: ReactNode
}

/** Controls above and below the stage, or beside it on a phone on its side. The main action always shows. */
const EditorLayout = ({ modes, stage, children, actions, mainAction }: Props): ReactElement => {
  const [stageSize, measureStage] = useFrameSize()
  const { isShort, hasLargeText } = useWindowClass()
  return (
    <View style={[styles.body, isShort && styles.sideBySide]}>
      {!isShort && <View style={[styles.column, styles.modes]}>{modes}</View>}
      <View style={styles.body} onLayout={measureStage}>
        {stageSize && stage(stageSize)}
      </View>
      <View style={isShort ? styles.sidePanel : [styles.bottomPanel, hasLargeText && styles.fixedPanel]}>
        <ScrollView contentContainerStyle={[styles.column, styles.tools]}>
          {isShort && modes}
          {children}
          {hasLargeText && <View style={styles.row}>{actions}</View>}
        </ScrollView>
        <View style={[styles.column, styles.row, styles.footer]}>
          {!hasLargeText && actions}
          <View style={styles.mainAction}>{mainAction}</View>
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  sideBySide: { flexDirection: "row" },
  column: { width: "100%", maxWidth: theme.contentWidth, alignSelf: "center", paddingHorizontal: theme.gap },
  modes: { paddingTop: 2, paddingBottom: 6 },
  tools: { gap: 8, paddingTop: 6 },
  bottomPanel: { maxHeight: "55%" },
  // Otherwise the photo would move whenever a hint took another line.
  fixedPanel: { height: "48%" },
  sidePanel: { width: "40%", minWidth: 300 },
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: 8 },
  footer: { paddingTop: 6, paddingBottom: 12 },
  mainAction: { flexGrow: 1, flexBasis: 88 },
})

export default EditorLayout
