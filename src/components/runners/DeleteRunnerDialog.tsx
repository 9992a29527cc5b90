import { useState, type ReactElement } from "react"
import ChipGroup from "@/components/ui/ChipGroup"
import ChoiceChip from "@/components/ui/ChoiceChip"
import ConfirmDialog from "@/components/ui/ConfirmDialog"
import AppText from "@/components/ui/AppText"
import Dialog from "@/components/ui/Dialog"
import TextButton from "@/components/ui/TextButton"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { selectDraftsOf } from "@/reducers/draftSlice"
import { deleteRunner } from "@/reducers/runnersSlice"
import { selectAllRunners } from "@/reducers/selectors"
import type { Runner } from "@/types"
import { countText } from "@/utils/numbers"

interface Props {
  runner: Runner
  raceCount: number
  onClose: () => void
}

/** A runner goes only once someone else has taken their races and waiting bibs. */
const DeleteRunnerDialog = ({ runner, raceCount, onClose }: Props): ReactElement => {
  const dispatch = useAppDispatch()
  const others = useAppSelector(selectAllRunners).filter(({ id }) => id !== runner.id)
  const [heirId, setHeirId] = useState(others.length === 1 ? others[0].id : null)
  const title = `Delete ${runner.name}?`
  const draftCount = useAppSelector((state) => selectDraftsOf(state, runner.id).length)
  const counts = [raceCount > 0 && countText(raceCount, "race"), draftCount > 0 && countText(draftCount, "waiting bib")]
  const owned = `This runner has ${counts.filter(Boolean).join(" and ")}.`

  const remove = (): void => {
    onClose()
    void dispatch(deleteRunner(runner.id, heirId))
  }

  if (raceCount + draftCount === 0) {
    return (
      <ConfirmDialog
        title={title}
        message="This runner has no races."
        confirmLabel="Delete"
        onConfirm={remove}
        onCancel={onClose}
      />
    )
  }
  if (others.length === 0) {
    return (
      <Dialog
        title={`${runner.name} can't be deleted yet`}
        onDismiss={onClose}
        actions={<TextButton look="link" label="OK" onPress={onClose} />}
      >
        <AppText>{`${owned} Add another runner to reassign to, or delete the bibs first.`}</AppText>
      </Dialog>
    )
  }
  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      actions={
        <>
          <TextButton look="link" label="Cancel" onPress={onClose} />
          <TextButton look="danger" label="Delete runner" isDisabled={!heirId} onPress={remove} />
        </>
      }
    >
      <AppText>{`${owned} The bibs stay on the wall, under the runner you choose.`}</AppText>
      <ChipGroup label="Reassign to">
        {others.map(({ id, name, color }) => (
          <ChoiceChip key={id} label={name} dotColor={color} isChosen={id === heirId} onPress={() => setHeirId(id)} />
        ))}
      </ChipGroup>
    </Dialog>
  )
}

export default DeleteRunnerDialog
