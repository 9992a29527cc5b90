import type { RunnerMatch } from "@/backup/mergeRunners"
import { Refusal } from "@/backup/refusal"
import { stageReached, startJob, type BackupState } from "@/reducers/backupSlice"
import { collectionLoaded } from "@/reducers/collectionEvents"
import type { Thunk } from "@/reducers/thunk"
import { filterCleared } from "@/reducers/wallSlice"
import type { ImportChoice } from "@/services/backup/storeBackup"
import { explainFailure } from "@/utils/failures"

type ImportThunk = Thunk<Promise<void>, { backup: BackupState; startup: { status: string } }>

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
      const summary = await importer.check(file, startJob(dispatch, "checking"))
      dispatch(stageReached({ stage: summary.damagedPhotoCount > 0 ? "damaged" : "choosing", summary }))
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
  (choice: ImportChoice): ImportThunk =>
  async (dispatch, getState, { importer }) => {
    const progress = startJob(dispatch, "importing")
    const isDamaged = getState().startup.status === "failed"
    const storing = isDamaged ? importer.restore(progress) : importer.store(choice, progress)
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
  (unanswered: RunnerMatch[], samePeople: RunnerMatch[]): ImportThunk =>
  async (dispatch) => {
    if (unanswered.length > 0) dispatch(stageReached({ stage: "matching", unanswered, samePeople }))
    else await dispatch(store({ mode: "merge", samePeople }))
  }

/** Merge first asks about each runner who may be on the device already. */
export const importBackup =
  (mode: ImportChoice["mode"]): ImportThunk =>
  async (dispatch, getState) => {
    const flow = getState().backup
    if (flow.stage !== "choosing") return
    return dispatch(mode === "replace" ? store({ mode }) : askOrMerge(flow.summary.matches, []))
  }

export const answerSamePerson =
  (isSame: boolean): ImportThunk =>
  async (dispatch, getState) => {
    const flow = getState().backup
    if (flow.stage !== "matching") return
    const [answered, ...unanswered] = flow.unanswered
    if (!isSame) return dispatch(askOrMerge(unanswered, flow.samePeople))
    const aboutOthers = unanswered.filter(({ incoming }) => incoming.id !== answered.incoming.id)
    return dispatch(askOrMerge(aboutOthers, [...flow.samePeople, answered]))
  }

/** Cancels at a question, or dismisses the result. */
export const closeImport =
  (): ImportThunk =>
  async (dispatch, getState, { importer }) => {
    if (["picking", "working"].includes(getState().backup.stage)) return
    dispatch(stageReached({ stage: "idle" }))
    await importer.release()
  }
