import type { ReactElement } from "react"
import NewRace from "@/components/capture/NewRace"
import BackToWall from "@/components/shell/BackToWall"
import { useAppSelector } from "@/hooks/storeHooks"
import { useKept } from "@/hooks/useKept"

const NewRaceRoute = (): ReactElement => {
  const newImage = useKept(useAppSelector((state) => state.draft.newImage))
  return newImage ? <NewRace newImage={newImage} /> : <BackToWall />
}

export default NewRaceRoute
