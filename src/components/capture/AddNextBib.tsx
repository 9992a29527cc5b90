import { useIsFocused } from "expo-router"
import { useState, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import SourceChoices from "@/components/capture/SourceChoices"
import { SOURCE_ICONS } from "@/components/capture/sourceIcons"
import { useContinueDraft } from "@/components/capture/useContinueDraft"
import { useLookAhead } from "@/components/capture/useLookAhead"
import { usePhotoSources } from "@/components/capture/usePhotoSources"
import AppText from "@/components/ui/AppText"
import IconButton from "@/components/ui/IconButton"
import TextButton from "@/components/ui/TextButton"
import { useAppSelector } from "@/hooks/storeHooks"
import { useKept } from "@/hooks/useKept"
import { selectNextDraft, selectOpenDraft, selectWaitingNewBibs } from "@/reducers/draftSlice"
import theme from "@/theme"
import { placeText, waitingText } from "@/utils/drafts/draftTexts"

/** After a save: on to the next draft, or else straight to the source that was used last. */
const AddNextBib = ({ look = "main" }: { look?: "main" | "outline" }): ReactElement => {
  const isFocused = useIsFocused()
  // As it stood before the next draft or screen opened, so that the button doesn't change while this one slides away.
  const drafts = useKept(useAppSelector((state) => (isFocused && !selectOpenDraft(state) ? state.drafts : null)))
  const [isChoosing, setChoosing] = useState(false)
  const close = (): void => setChoosing(false)
  const sources = usePhotoSources({}, close)
  const continueDraft = useContinueDraft()
  useLookAhead()

  const next = drafts && selectNextDraft({ drafts })
  if (next) {
    return (
      <View style={styles.row}>
        <TextButton label="Next bib" onPress={() => continueDraft(next)} style={styles.button} />
        <AppText variant="strong" color={theme.colors.onBackground} style={styles.place}>
          {next.batch ? placeText(next.batch) : waitingText(selectWaitingNewBibs({ drafts }).length)}
        </AppText>
      </View>
    )
  }

  const lastSource = drafts?.lastSaved.source
  const source = lastSource === "camera" || lastSource === "generated" ? lastSource : "library"
  return (
    <View style={styles.row}>
      <TextButton look={look} icon={SOURCE_ICONS[source]} label="Add another" onPress={sources[source]} style={styles.button} />
      <IconButton icon="dots-horizontal" label="Other sources" onPress={() => setChoosing(true)} />
      {(isChoosing || sources.refused || sources.isPreparing) && (
        <SourceChoices title="Add a bib" sources={sources} onClose={close} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "center", gap: 4 },
  button: { flexGrow: 1 },
  place: { paddingHorizontal: 12 },
})

export default AddNextBib
