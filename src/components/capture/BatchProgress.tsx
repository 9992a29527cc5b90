import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { ProgressBar } from "react-native-paper"
import { useAppSelector } from "@/hooks/storeHooks"
import { selectUnpreparedCount } from "@/reducers/draftSlice"
import theme from "@/theme"
import type { Batch } from "@/utils/drafts/draft"

/** How far the rest of a batch has been prepared. It lies over the screen's top edge, so nothing moves when it goes. */
const BatchProgress = ({ batch: { count } }: { batch: Batch }): ReactElement | null => {
  const unprepared = useAppSelector(selectUnpreparedCount)
  if (unprepared === 0) return null
  return (
    <View style={styles.place}>
      <ProgressBar
        aria-label="Preparing the other photos"
        progress={Math.max(0, 1 - unprepared / count)}
        color={theme.colors.gold}
        style={styles.bar}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  place: { height: 3, marginTop: -6, marginBottom: 3, marginHorizontal: theme.gap },
  bar: { height: 3, borderRadius: 2, backgroundColor: theme.colors.backgroundRaised },
})

export default BatchProgress
