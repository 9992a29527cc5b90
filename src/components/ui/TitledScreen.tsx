import type { ReactElement, ReactNode } from "react"
import IconButton from "@/components/ui/IconButton"
import { goBack } from "@/components/ui/goBack"
import Screen from "@/components/ui/Screen"
import TitleBar from "@/components/ui/TitleBar"

interface Props {
  title: string
  /** A tab has no way back. */
  isTab?: boolean
  right?: ReactNode
  children: ReactNode
}

/** A screen with a gold title and a way back. */
const TitledScreen = ({ title, isTab, right, children }: Props): ReactElement => (
  <Screen isTab={isTab}>
    <TitleBar title={title} left={!isTab && <IconButton icon="chevron-left" label="Back" onPress={goBack} />} right={right} />
    {children}
  </Screen>
)

export default TitledScreen
