import { saveAsBib, startGenerated } from "@/reducers/draftThunks"

/** A thunk that adds a generated bib the way the screens do, through a draft. */
export const addBib = (entry) => (dispatch, getState) => {
  dispatch(startGenerated())
  return dispatch(saveAsBib(getState().drafts.openId, entry))
}
