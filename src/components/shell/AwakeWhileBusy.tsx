import type { ReactNode } from "react"
import KeepAwake from "@/components/shell/KeepAwake"
import { useAppSelector } from "@/hooks/storeHooks"
import { selectUnpreparedCount } from "@/reducers/draftSlice"
import type { RootState } from "@/reducers/rootReducer"

const selectIsBusy = (state: RootState): boolean =>
  state.backup.stage === "working" || state.sharing.status === "drawing" || selectUnpreparedCount(state) > 0

const AwakeWhileBusy = (): ReactNode => useAppSelector(selectIsBusy) && <KeepAwake />

export default AwakeWhileBusy
