import type { ReactElement, ReactNode } from "react"
import GlyphButton from "@/components/ui/GlyphButton"
import { goBack } from "@/components/ui/goBack"
import Ground from "@/components/ui/Ground"
import TitleBar from "@/components/ui/TitleBar"

interface Props {
  title: string
  /** A tab has no way back. */
  isTab?: boolean
  right?: ReactNode
  children: ReactNode
}

/** A screen's frame: the ground, the gold title and the way back. */
const Page = ({ title, isTab, right, children }: Props): ReactElement => (
  <Ground isTab={isTab}>
    <TitleBar title={title} left={!isTab && <GlyphButton glyph="chevron-left" label="Back" onPress={goBack} />} right={right} />
    {children}
  </Ground>
)

export default Page
