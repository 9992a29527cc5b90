import { useMemo, useState, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import RunnerPicker from "@/components/runners/RunnerPicker"
import DistanceChart from "@/components/stats/DistanceChart"
import FinishTimesPanel from "@/components/stats/FinishTimesPanel"
import TotalsPanel from "@/components/stats/TotalsPanel"
import ColumnList from "@/components/ui/ColumnList"
import EmptyState from "@/components/ui/EmptyState"
import TitledScreen from "@/components/ui/TitledScreen"
import YearPicker from "@/components/ui/YearPicker"
import { useRecordsInView } from "@/hooks/useRecordsInView"
import { useRunnerScope } from "@/hooks/useRunnerScope"
import { runnersText } from "@/utils/race/runners"
import { groupNamer } from "@/utils/stats/groupNames"
import { statisticsOf } from "@/utils/stats/statistics"
import { isolated } from "@/utils/textDirection"

const StatsScreen = (): ReactElement => {
  const { bibs, runners, unit, wallRunnerIds } = useRecordsInView()
  const [scope, chooseRunners] = useRunnerScope(runners, wallRunnerIds)
  const [year, chooseYear] = useState<number | null>(null)
  const { years, all, timed, periods, withoutMonth, finishTimes } = useMemo(
    () => statisticsOf(bibs, scope, year),
    [bibs, scope, year],
  )
  const nameOf = useMemo(
    () =>
      groupNamer(
        finishTimes.map(({ distance }) => distance),
        unit,
      ),
    [finishTimes, unit],
  )
  const absence = bibs.length > 0 && year !== null ? `No races in ${year} for ${isolated(runnersText(scope))}.` : undefined

  const overview = (
    <View style={styles.overview}>
      {bibs.length > 0 && (
        <View style={styles.pickers}>
          <RunnerPicker runners={runners} scope={scope} onChoose={chooseRunners} />
          <YearPicker title="Year" years={years} chosen={year} otherwise="All years" onChoose={chooseYear} />
        </View>
      )}
      {all.count > 0 && (
        <>
          <TotalsPanel all={all} timed={timed} unit={unit} />
          <DistanceChart periods={periods} period={year === null ? "year" : "month"} withoutMonth={withoutMonth} unit={unit} />
        </>
      )}
    </View>
  )

  return (
    <TitledScreen title="Stats" isTab>
      <ColumnList
        testID="stats"
        data={finishTimes}
        keyExtractor={({ group }) => group}
        renderItem={({ item }) => <FinishTimesPanel name={nameOf(item.distance)} times={item} unit={unit} />}
        ListHeaderComponent={overview}
        ListEmptyComponent={all.count === 0 ? <EmptyState title="Add a race to see stats" message={absence} /> : null}
        initialNumToRender={6}
        rowGap={12}
      />
    </TitledScreen>
  )
}

const styles = StyleSheet.create({
  overview: { gap: 12 },
  pickers: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
})

export default StatsScreen
