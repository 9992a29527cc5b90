import type { ReactElement } from "react"
import type { Namesakes } from "@/backup/mergeRunners"
import type { Backup } from "@/backup/readBackup"
import AppText from "@/components/ui/AppText"
import Dialog from "@/components/ui/Dialog"
import TextButton from "@/components/ui/TextButton"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { answerSamePerson, closeImport } from "@/reducers/importThunks"
import { selectAllBibs } from "@/reducers/selectors"
import type { Race, Runner } from "@/types"
import { countText } from "@/utils/numbers"
import { isolated } from "@/utils/textDirection"

interface Props {
  backup: Backup
  namesakes: Namesakes
}

const racesText = (races: Race[], { id }: Runner): string =>
  countText(races.filter(({ runnerId }) => runnerId === id).length, "race")

const SamePersonQuestion = ({ backup, namesakes: { incoming, present } }: Props): ReactElement => {
  const dispatch = useAppDispatch()
  const bibs = useAppSelector(selectAllBibs)
  const cancel = (): void => void dispatch(closeImport())
  return (
    <Dialog
      title={`Is “${isolated(incoming.name)}” the same person?`}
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
        {`A runner of that name has ${racesText(bibs, present)} on this device, and one has ${racesText(backup.races, incoming)} in the backup.`}
      </AppText>
      <AppText>
        The same person gets all these races, with one set of bests. Someone else is added as a runner of their own.
      </AppText>
    </Dialog>
  )
}

export default SamePersonQuestion
