import { useCallback, useState } from "react"
import type { LayoutChangeEvent } from "react-native"
import type { Size } from "@/types"

/** A view's size, and the onLayout that measures it. A hidden view keeps the size that it last had. */
export const useFrameSize = (): [Size | undefined, (event: LayoutChangeEvent) => void] => {
  const [size, setSize] = useState<Size>()
  const measure = useCallback(
    ({
      nativeEvent: {
        layout: { width, height },
      },
    }: LayoutChangeEvent) => {
      if (width > 0 && height > 0)
        setSize((known) => (known?.width === width && known.height === height ? known : { width, height }))
    },
    [],
  )
  return [size, measure]
}
