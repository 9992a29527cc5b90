import { useLocalSearchParams } from "expo-router"
import type { ReactElement } from "react"
import CameraScreen from "@/components/capture/CameraScreen"

const CaptureRoute = (): ReactElement => (
  <CameraScreen purpose={useLocalSearchParams<{ replacesRaceId?: string; retakesDraftId?: string }>()} />
)

export default CaptureRoute
