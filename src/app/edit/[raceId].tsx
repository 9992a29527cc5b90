import type { ReactElement } from "react"
import EditRace from "@/components/forms/EditRace"
import BackToWall from "@/components/shell/BackToWall"
import { useRouteBib } from "@/components/bibs/useRouteBib"

const EditRoute = (): ReactElement => {
  const bib = useRouteBib()
  return bib ? <EditRace bib={bib} /> : <BackToWall />
}

export default EditRoute
