import { useLocalSearchParams } from "expo-router"
import type { ReactElement } from "react"
import BibDetail from "@/components/bibs/BibDetail"
import BackToWall from "@/components/shell/BackToWall"
import { useRouteBib } from "@/components/bibs/useRouteBib"

const BibRoute = (): ReactElement => {
  const bib = useRouteBib()
  const { added } = useLocalSearchParams<{ added?: string }>()
  return bib ? <BibDetail bib={bib} isJustAdded={Boolean(added)} /> : <BackToWall />
}

export default BibRoute
