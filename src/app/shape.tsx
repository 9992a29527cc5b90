import type { ReactElement } from "react"
import ShapeScreen from "@/components/capture/ShapeScreen"
import { useOpenDraft } from "@/components/capture/useOpenDraft"
import BackToWall from "@/components/shell/BackToWall"

const ShapeRoute = (): ReactElement => {
  const draft = useOpenDraft()
  return draft && !draft.style ? <ShapeScreen draft={draft} /> : <BackToWall />
}

export default ShapeRoute
