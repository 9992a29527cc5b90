import { useMemo, useState, type ReactElement } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import PagePager from "@/components/sharing/PagePager"
import ShareButton from "@/components/sharing/ShareButton"
import EmptyState from "@/components/ui/EmptyState"
import TitledScreen from "@/components/ui/TitledScreen"
import Segments from "@/components/ui/Segments"
import YearPicker from "@/components/ui/YearPicker"
import { useAppSelector } from "@/hooks/storeHooks"
import { useWindowClass } from "@/hooks/useWindowClass"
import { selectAllBibs, selectAllRunners, selectFilter, selectShownBibs } from "@/reducers/selectors"
import theme from "@/theme"
import { yearOf } from "@/utils/race/days"
import { planPages, SHARE_FORMATS, type ShareFormat } from "@/utils/images/sharePages"

const FORMAT_LABELS: Record<ShareFormat, string> = { PORTRAIT: "Portrait", SQUARE: "Square" }

const ShareScreen = (): ReactElement => {
  const allBibs = useAppSelector(selectAllBibs)
  const shownBibs = useAppSelector(selectShownBibs)
  const runners = useAppSelector(selectAllRunners)
  const { runnerIds } = useAppSelector(selectFilter)
  const { isShort } = useWindowClass()
  const [year, setYear] = useState<number | null>(null)
  const [format, setFormat] = useState<ShareFormat>("PORTRAIT")
  // A year keeps the wall's runners, and no other part of its filter.
  const theirBibs = useMemo(
    () => allBibs.filter(({ runnerId }) => runnerIds.length === 0 || runnerIds.includes(runnerId)),
    [allBibs, runnerIds],
  )
  const years = useMemo(() => [...new Set(theirBibs.map(({ date }) => yearOf(date)))], [theirBibs])
  const pages = useMemo(
    () => planPages(year === null ? shownBibs : theirBibs.filter(({ date }) => yearOf(date) === year), runners, format),
    [theirBibs, shownBibs, runners, year, format],
  )

  const choices = (
    <View style={styles.choices}>
      <YearPicker title="Bibs to share" years={years} chosen={year} otherwise="Current filter" onChoose={setYear} />
      <Segments options={SHARE_FORMATS} labels={FORMAT_LABELS} chosen={format} onChoose={setFormat} />
    </View>
  )
  const advice =
    allBibs.length > 0
      ? `No bib matches the wall's filter.${years.length > 0 ? " Choose a year instead." : ""}`
      : "Add a bib to the wall first."
  const preview = (
    <View style={styles.preview}>
      {pages.length > 0 ? (
        <PagePager key={`${year} ${format}`} pages={pages} />
      ) : (
        <EmptyState title="Nothing to share" message={advice} />
      )}
    </View>
  )

  return (
    <TitledScreen title="Share preview">
      <View style={[styles.body, isShort ? styles.sideBySide : styles.stacked]}>
        {!isShort && choices}
        {preview}
        <View style={isShort && styles.side}>
          {isShort && <ScrollView>{choices}</ScrollView>}
          <ShareButton pages={pages} />
        </View>
      </View>
    </TitledScreen>
  )
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 8, paddingHorizontal: theme.gap, paddingBottom: 12 },
  stacked: { width: "100%", maxWidth: theme.contentWidth, alignSelf: "center" },
  sideBySide: { flexDirection: "row" },
  side: { width: "42%", gap: 8 },
  choices: { gap: 8, padding: 1, paddingBottom: 4 },
  preview: { flex: 1 },
})

export default ShareScreen
