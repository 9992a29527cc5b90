import type { ReactElement, ReactNode } from "react"
import GlyphButton from "@/components/ui/GlyphButton"
import { goBack } from "@/components/ui/goBack"
import ScreenGround from "@/components/ui/ScreenGround"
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
  <ScreenGround isTab={isTab}>
    <TitleBar title={title} left={!isTab && <GlyphButton glyph="chevron-left" label="Back" onPress={goBack} />} right={right} />
    {children}
  </ScreenGround>
)

export default Page
