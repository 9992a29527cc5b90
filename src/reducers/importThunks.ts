import { namesakesIn, type Namesakes } from "@/backup/mergeRunners"
import type { Backup } from "@/backup/readBackup"
import { Refusal } from "@/backup/refusal"
import { stageReached, startJob, type BackupState } from "@/reducers/backupSlice"
import { collectionLoaded } from "@/reducers/collectionEvents"
import type { Thunk } from "@/reducers/thunk"
import { filterCleared } from "@/reducers/wallSlice"
import type { ImportChoice } from "@/services/backup/storeBackup"
import type { Bib, Runner } from "@/types"
import { explainFailure } from "@/utils/failures"

type ImportThunk = Thunk<Promise<void>, { backup: BackupState; bibs: Bib[]; runners: Runner[]; startup: { status: string } }>

const failure = (error: unknown): BackupState =>
  error instanceof Refusal
    ? { stage: "failed", title: error.message, reason: error.reason }
    : { stage: "failed", title: "Couldn't import the backup", reason: explainFailure(error) }

/** Opens the file picker, and checks the chosen file. */
export const chooseBackup =
  (): ImportThunk =>
  async (dispatch, getState, { importer }) => {
    if (getState().backup.stage !== "idle") return
    dispatch(stageReached({ stage: "picking" }))
    try {
      const file = await importer.pick()
      if (!file) return void dispatch(stageReached({ stage: "idle" }))
      // Already frozen, so that Immer doesn't walk every record to freeze it.
      const backup = Object.freeze(await importer.check(file, startJob(dispatch, "checking")))
      dispatch(stageReached({ stage: backup.damagedRaceIds.length > 0 ? "damaged" : "choosing", backup }))
    } catch (error) {
      await importer.release()
      dispatch(stageReached(failure(error)))
    }
  }

export const importTheRest = (): ImportThunk => async (dispatch, getState) => {
  const flow = getState().backup
  if (flow.stage === "damaged") dispatch(stageReached({ ...flow, stage: "choosing" }))
}

const store =
  (backup: Backup, choice: ImportChoice): ImportThunk =>
  async (dispatch, getState, { importer }) => {
    const progress = startJob(dispatch, "importing")
    const isDamaged = getState().startup.status === "failed"
    const storing = isDamaged ? importer.restore(backup, progress) : importer.store(backup, choice, progress)
    await storing.finally(importer.release).then(
      ({ report, collection }) => {
        if (choice.mode === "replace") dispatch(filterCleared())
        dispatch(collectionLoaded(collection))
        dispatch(stageReached({ stage: "imported", report }))
      },
      (error: unknown) => dispatch(stageReached(failure(error))),
    )
  }

const askOrMerge =
  (backup: Backup, unanswered: Namesakes[], samePeople: Namesakes[]): ImportThunk =>
  async (dispatch) => {
    if (unanswered.length > 0) dispatch(stageReached({ stage: "matching", backup, unanswered, samePeople }))
    else await dispatch(store(backup, { mode: "merge", samePeople }))
  }

/** Merge first asks about each runner whose name the device has. */
export const importBackup =
  (mode: ImportChoice["mode"]): ImportThunk =>
  async (dispatch, getState) => {
    const { backup: flow, bibs, runners } = getState()
    if (flow.stage !== "choosing") return
    if (mode === "replace") return dispatch(store(flow.backup, { mode }))
    const namesakes = namesakesIn(flow.backup, { runners, raceIds: new Set(bibs.map(({ id }) => id)) })
    return dispatch(askOrMerge(flow.backup, namesakes, []))
  }

export const answerSamePerson =
  (isSame: boolean): ImportThunk =>
  async (dispatch, getState) => {
    const flow = getState().backup
    if (flow.stage !== "matching") return
    const [answered, ...unanswered] = flow.unanswered
    return dispatch(askOrMerge(flow.backup, unanswered, isSame ? [...flow.samePeople, answered] : flow.samePeople))
  }

/** Cancels at a question, or dismisses the result. */
export const closeImport =
  (): ImportThunk =>
  async (dispatch, getState, { importer }) => {
    if (["picking", "working"].includes(getState().backup.stage)) return
    dispatch(stageReached({ stage: "idle" }))
    await importer.release()
  }
