import { useMemo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import BestRow from "@/components/runners/BestRow"
import RunnerPicker from "@/components/runners/RunnerPicker"
import ColumnList from "@/components/ui/ColumnList"
import AppText from "@/components/ui/AppText"
import EmptyState from "@/components/ui/EmptyState"
import TitledScreen from "@/components/ui/TitledScreen"
import RunnerDot from "@/components/ui/RunnerDot"
import { useRecordsInView } from "@/hooks/useRecordsInView"
import { useRunnerScope } from "@/hooks/useRunnerScope"
import theme from "@/theme"
import type { Runner } from "@/types"
import { bestsByRunner, type TimedRace } from "@/utils/race/bests"
import { groupNamer } from "@/utils/stats/groupNames"

const BestsScreen = (): ReactElement => {
  const { bibs, runners, bestIds, unit, wallRunnerIds } = useRecordsInView()
  const [scope, chooseRunners] = useRunnerScope(runners, wallRunnerIds)
  const rows = useMemo(
    () => bestsByRunner(bibs, bestIds, scope).flatMap<Runner | TimedRace>(({ runner, races }) => [runner, ...races]),
    [bibs, bestIds, scope],
  )
  const nameOf = useMemo(
    () =>
      groupNamer(
        rows.filter((row) => "runnerId" in row),
        unit,
      ),
    [rows, unit],
  )

  const drawRow = ({ item }: { item: Runner | TimedRace }): ReactElement =>
    "runnerId" in item ? (
      <BestRow race={item} distanceName={nameOf(item)} unit={unit} />
    ) : (
      <View style={styles.runner}>
        <RunnerDot color={item.color} />
        <AppText role="heading" variant="heading" color={theme.colors.gold} style={styles.name}>
          {item.name}
        </AppText>
      </View>
    )

  const picker = runners.length > 1 ? <RunnerPicker runners={runners} scope={scope} onChoose={chooseRunners} /> : null
  return (
    <TitledScreen title="Personal bests" isTab>
      <ColumnList
        testID="bests"
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={drawRow}
        ListHeaderComponent={picker}
        ListEmptyComponent={<EmptyState title="No bests yet" message="Add a race with a finish time, and it shows up here." />}
      />
    </TitledScreen>
  )
}

const styles = StyleSheet.create({
  runner: { flexDirection: "row", alignItems: "center", gap: 8, paddingTop: 8 },
  name: { flex: 1 },
})

export default BestsScreen
