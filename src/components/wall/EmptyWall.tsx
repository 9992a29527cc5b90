import type { ReactElement } from "react"
import ImportButton from "@/components/backup/ImportButton"
import Notice from "@/components/ui/Notice"
import TextButton from "@/components/ui/TextButton"
import SampleBibs from "@/components/wall/SampleBibs"
import { useWindowClass } from "@/hooks/useWindowClass"

const EmptyWall = ({ onAdd }: { onAdd: () => void }): ReactElement => {
  const { isShort, textScale } = useWindowClass()
  return (
    <Notice
      picture={!isShort && textScale < 1.5 && <SampleBibs />}
      title="No bibs yet"
      message="Photograph a race bib and hang it here, with your time on its back."
    >
      <TextButton label="Add Bib" onPress={onAdd} />
      <ImportButton />
    </Notice>
  )
}

export default EmptyWall
