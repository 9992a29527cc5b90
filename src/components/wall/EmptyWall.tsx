import type { ReactElement } from "react"
import ImportButton from "@/components/backup/ImportButton"
import EmptyState from "@/components/ui/EmptyState"
import TextButton from "@/components/ui/TextButton"
import SampleBibs from "@/components/wall/SampleBibs"
import { useWindowClass } from "@/hooks/useWindowClass"

const EmptyWall = ({ onAdd }: { onAdd: () => void }): ReactElement => {
  const { isShort, hasLargeText } = useWindowClass()
  return (
    <EmptyState
      picture={!isShort && !hasLargeText && <SampleBibs />}
      title="No bibs yet"
      message="Photograph a race bib and hang it here, with your time on its back."
    >
      <TextButton label="Add Bib" onPress={onAdd} />
      <ImportButton />
    </EmptyState>
  )
}

export default EmptyWall
