import { useLocalSearchParams } from "expo-router"
import type { ReactElement } from "react"
import Viewfinder from "@/components/bibs/Viewfinder"

const CaptureRoute = (): ReactElement => <Viewfinder raceId={useLocalSearchParams<{ raceId?: string }>().raceId} />

export default CaptureRoute
