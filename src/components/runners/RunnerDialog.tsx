import { useState, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import ColorChoice from "@/components/runners/ColorChoice"
import RunnerNameField from "@/components/runners/RunnerNameField"
import Dialog from "@/components/ui/Dialog"
import TextButton from "@/components/ui/TextButton"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { useOneAtATime } from "@/hooks/useOneAtATime"
import { saveRunner } from "@/reducers/runnersSlice"
import { selectAllRunners } from "@/reducers/selectors"
import theme from "@/theme"
import type { Runner } from "@/types"
import { freshColor, readRunnerName, type RunnerEntry } from "@/utils/race/runners"

interface Props {
  /** Absent for a new runner. */
  runner?: Runner
  /** A runner who shows already but isn't stored yet, and is saved along with the new one. */
  unsaved?: RunnerEntry
  onDelete?: () => void
  onSaved?: (runner: Runner) => void
  onClose: () => void
}

const RunnerDialog = ({ runner, unsaved, onDelete, onSaved, onClose }: Props): ReactElement => {
  const dispatch = useAppDispatch()
  const stored = useAppSelector(selectAllRunners)
  const runners = unsaved ? [unsaved, ...stored] : stored
  const [start] = useState<RunnerEntry>(
    () => runner ?? { id: null, name: "", color: freshColor(Object.values(theme.runnerColors), runners) },
  )
  const [entry, setEntry] = useState(start)
  const [problem, setProblem] = useState<string>()
  const [isBusy, run] = useOneAtATime()

  const rename = (name: string): void => {
    setEntry((before) => ({ ...before, name }))
    setProblem(undefined)
  }

  const save = (): void => {
    const reading = readRunnerName(entry, runners)
    if (reading.problem) return setProblem(reading.problem)
    void run(async () => {
      if (unsaved && !(await dispatch(saveRunner(unsaved)))) return
      const saved = await dispatch(saveRunner(entry))
      if (!saved) return
      onSaved?.(saved)
      onClose()
    })
  }

  return (
    <Dialog
      title={runner ? "Edit runner" : "New runner"}
      // A stray tap outside must not throw away what was typed.
      onDismiss={entry.name === start.name ? onClose : undefined}
      actions={
        <>
          {onDelete && <TextButton look="danger" label="Delete" onPress={onDelete} style={styles.apart} />}
          <TextButton look="link" label="Cancel" onPress={onClose} />
          <TextButton label="Save" isBusy={isBusy} onPress={save} />
        </>
      }
    >
      <RunnerNameField initial={start.name} problem={problem} onChange={rename} onSubmit={save} />
      <ColorChoice chosen={entry.color} onChoose={(color) => setEntry((before) => ({ ...before, color }))} />
    </Dialog>
  )
}

const styles = StyleSheet.create({
  apart: { marginRight: "auto" },
})

export default RunnerDialog
