import type { ReactElement } from "react"
import NewRace from "@/components/forms/NewRace"
import BackToWall from "@/components/shell/BackToWall"
import { useAppSelector } from "@/hooks/storeHooks"
import { useKept } from "@/hooks/useKept"

const NewRaceRoute = (): ReactElement => {
  const artwork = useKept(useAppSelector((state) => state.draft.artwork))
  return artwork ? <NewRace artwork={artwork} /> : <BackToWall />
}

export default NewRaceRoute
