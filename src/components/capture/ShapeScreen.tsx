import { router } from "expo-router"
import { useState, type ReactElement } from "react"
import { useDraftOwner } from "@/components/capture/useDraftOwner"
import ShapeEditor from "@/components/shape/ShapeEditor"
import { goBack } from "@/components/ui/goBack"
import LeaveDialog from "@/components/ui/LeaveDialog"
import TitledScreen from "@/components/ui/TitledScreen"
import { useAppDispatch } from "@/hooks/storeHooks"
import { useLeaveGuard } from "@/hooks/useLeaveGuard"
import { replaceImage } from "@/reducers/bibsSlice"
import { cutBib, imageChosen } from "@/reducers/draftSlice"
import type { Photo, Shape, ShapeChoice } from "@/types"

interface Props {
  photo: Photo
  earlierShape: Shape | null
  /** The race whose photo is being replaced. */
  raceId?: string
}

const ShapeScreen = ({ photo, earlierShape, raceId }: Props): ReactElement => {
  const dispatch = useAppDispatch()
  const [isChanged, setChanged] = useState(false)
  const guard = useLeaveGuard(!earlierShape || isChanged)
  useDraftOwner()

  const save = async (choice: ShapeChoice): Promise<void> => {
    const newImage = !guard.isFinished && (await dispatch(cutBib(photo, choice)))
    if (!newImage) return
    if (!raceId) {
      dispatch(imageChosen(newImage))
      router.navigate("/new-race")
    } else if (await dispatch(replaceImage(raceId, newImage))) {
      guard.finish(goBack)
    }
  }

  return (
    <TitledScreen title="Shape your bib">
      <ShapeEditor
        photo={photo}
        start={earlierShape && { quarterTurns: 0, shape: earlierShape }}
        onChange={() => setChanged(true)}
        onSave={save}
      />
      <LeaveDialog guard={guard} message={earlierShape ? "The bib keeps the shape that it had." : "This photo won't be kept."} />
    </TitledScreen>
  )
}

export default ShapeScreen
