import type { ReactElement } from "react"
import { View, type ViewProps } from "react-native"
import { GestureDetector, type PanGesture } from "react-native-gesture-handler"
import { claimDrags } from "@/components/ui/claimDrags"

/** A view whose drags belong to the gesture alone. */
const DragSurface = ({ gesture, ...rest }: ViewProps & { gesture: PanGesture }): ReactElement => (
  <GestureDetector gesture={gesture}>
    <View {...rest} ref={claimDrags} collapsable={false} />
  </GestureDetector>
)

export default DragSurface
