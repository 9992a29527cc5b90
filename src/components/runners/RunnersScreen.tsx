import { useMemo, useState, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import DeleteRunnerDialog from "@/components/runners/DeleteRunnerDialog"
import RunnerDialog from "@/components/runners/RunnerDialog"
import ChevronRow from "@/components/ui/ChevronRow"
import ColumnList from "@/components/ui/ColumnList"
import EmptyState from "@/components/ui/EmptyState"
import TitledScreen from "@/components/ui/TitledScreen"
import PlusButton, { PLUS_BUTTON_ROOM } from "@/components/ui/PlusButton"
import RunnerDot from "@/components/ui/RunnerDot"
import { useAppSelector } from "@/hooks/storeHooks"
import { selectAllBibs, selectAllRunners } from "@/reducers/selectors"
import type { Runner } from "@/types"
import { countText } from "@/utils/numbers"
import { FIRST_RUNNER_NAME } from "@/utils/race/recordSchemas"
import { raceCountsByRunner } from "@/utils/race/runners"

type Task = { kind: "add" } | { kind: "edit" | "delete"; runner: Runner }

const RunnersScreen = (): ReactElement => {
  const runners = useAppSelector(selectAllRunners)
  const bibs = useAppSelector(selectAllBibs)
  const raceCounts = useMemo(() => raceCountsByRunner(bibs), [bibs])
  const [task, setTask] = useState<Task>()
  const close = (): void => setTask(undefined)

  const drawRow = ({ item: runner }: { item: Runner }): ReactElement => {
    const races = countText(raceCounts.get(runner.id) ?? 0, "race")
    return (
      <ChevronRow
        title={runner.name}
        detail={races}
        label={`${runner.name}, ${races}`}
        leading={<RunnerDot color={runner.color} size={22} />}
        onPress={() => setTask({ kind: "edit", runner })}
      />
    )
  }

  return (
    <TitledScreen title="Runners">
      <View style={styles.frame}>
        <ColumnList
          data={runners}
          keyExtractor={({ id }) => id}
          renderItem={drawRow}
          ListEmptyComponent={
            <EmptyState
              title="No runners yet"
              message={`Add one with +, or save a bib and “${FIRST_RUNNER_NAME}” is made for you.`}
            />
          }
          roomBelow={PLUS_BUTTON_ROOM}
        />
        <PlusButton label="Add runner" onPress={() => setTask({ kind: "add" })} />
      </View>
      {task?.kind === "add" && <RunnerDialog onClose={close} />}
      {task?.kind === "edit" && (
        <RunnerDialog runner={task.runner} onClose={close} onDelete={() => setTask({ ...task, kind: "delete" })} />
      )}
      {task?.kind === "delete" && (
        <DeleteRunnerDialog runner={task.runner} raceCount={raceCounts.get(task.runner.id) ?? 0} onClose={close} />
      )}
    </TitledScreen>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
})

export default RunnersScreen
