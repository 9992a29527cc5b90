import type { ReactElement } from "react"
import NewRace from "@/components/capture/NewRace"
import { useOpenDraft } from "@/components/capture/useOpenDraft"
import BackToWall from "@/components/shell/BackToWall"

const NewRaceRoute = (): ReactElement => {
  const draft = useOpenDraft()
  return draft && !draft.replacesRaceId && (draft.shape || draft.style) ? <NewRace draft={draft} /> : <BackToWall />
}

export default NewRaceRoute
