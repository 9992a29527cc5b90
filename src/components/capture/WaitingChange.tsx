import { router } from "expo-router"
import type { ReactElement } from "react"
import DraftNotice from "@/components/capture/DraftNotice"
import AppText from "@/components/ui/AppText"
import TextButton from "@/components/ui/TextButton"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { draftOpened, selectWaitingDrafts } from "@/reducers/draftSlice"

/** Detail's reminder of a new photo or shape for this bib that was left for later. */
const WaitingChange = ({ raceId }: { raceId: string }): ReactElement | null => {
  const dispatch = useAppDispatch()
  const draft = useAppSelector((state) => selectWaitingDrafts(state).find(({ replacesRaceId }) => replacesRaceId === raceId))
  if (!draft) return null

  const goOn = (): void => {
    dispatch(draftOpened(draft.id))
    router.navigate("/shape")
  }
  return (
    <DraftNotice buttons={<TextButton look="link" label="Continue" onPress={goOn} />}>
      <AppText variant="strong">{`A new ${draft.source === "stored" ? "shape" : "photo"} is waiting`}</AppText>
    </DraftNotice>
  )
}

export default WaitingChange
