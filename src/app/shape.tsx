import { useLocalSearchParams } from "expo-router"
import type { ReactElement } from "react"
import ShapeScreen from "@/components/capture/ShapeScreen"
import BackToWall from "@/components/shell/BackToWall"
import { useAppSelector } from "@/hooks/storeHooks"
import { useKept } from "@/hooks/useKept"

const ShapeRoute = (): ReactElement => {
  const { raceId } = useLocalSearchParams<{ raceId?: string }>()
  const toShape = useKept(useAppSelector((state) => state.draft.toShape))
  return toShape ? <ShapeScreen photo={toShape.photo} earlierShape={toShape.shape} raceId={raceId} /> : <BackToWall />
}

export default ShapeRoute
