import type { ReactElement } from "react"
import type { RunnerMatch } from "@/backup/mergeRunners"
import AppText from "@/components/ui/AppText"
import Dialog from "@/components/ui/Dialog"
import TextButton from "@/components/ui/TextButton"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { answerSamePerson, closeImport } from "@/reducers/importThunks"
import { selectAllBibs } from "@/reducers/selectors"
import { countText } from "@/utils/numbers"
import { isolated } from "@/utils/textDirection"

const SamePersonQuestion = ({
  match: { incoming, present, isByName, incomingRaceCount },
}: {
  match: RunnerMatch
}): ReactElement => {
  const dispatch = useAppDispatch()
  const bibs = useAppSelector(selectAllBibs)
  const presentRaces = countText(bibs.filter(({ runnerId }) => runnerId === present.id).length, "race")
  const incomingRaces = countText(incomingRaceCount, "race")
  const [incomingName, presentName] = [incoming, present].map(({ name }) => `“${isolated(name)}”`)
  const cancel = (): void => void dispatch(closeImport())
  return (
    <Dialog
      title={`Is ${incomingName} the same person${isByName ? "" : ` as ${presentName}`}?`}
      onDismiss={cancel}
      actions={
        <>
          <TextButton look="link" label="Cancel" onPress={cancel} />
          <TextButton look="link" label="Someone else" onPress={() => dispatch(answerSamePerson(false))} />
          <TextButton label="Same person" onPress={() => dispatch(answerSamePerson(true))} />
        </>
      }
    >
      <AppText>
        {isByName
          ? `A runner of that name has ${presentRaces} on this device, and one has ${incomingRaces} in the backup.`
          : `${incomingName} has ${incomingRaces} in the backup. Those that are on this device already belong to ${presentName}.`}
      </AppText>
      <AppText>
        The same person gets all these races, with one set of bests. Someone else is added as a runner of their own.
      </AppText>
    </Dialog>
  )
}

export default SamePersonQuestion
