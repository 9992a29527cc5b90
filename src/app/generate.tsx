import type { ReactElement } from "react"
import BibGenerator from "@/components/capture/BibGenerator"
import { useOpenDraft } from "@/components/capture/useOpenDraft"
import BackToWall from "@/components/shell/BackToWall"

const GenerateRoute = (): ReactElement => {
  const draft = useOpenDraft()
  return draft?.style ? <BibGenerator draft={draft} /> : <BackToWall />
}

export default GenerateRoute
