import { useLocalSearchParams } from "expo-router"
import type { ReactElement } from "react"
import CameraScreen from "@/components/capture/CameraScreen"

const CaptureRoute = (): ReactElement => <CameraScreen raceId={useLocalSearchParams<{ raceId?: string }>().raceId} />

export default CaptureRoute
