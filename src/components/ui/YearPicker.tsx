import type { ReactElement } from "react"
import Picker from "@/components/ui/Picker"

interface Props {
  title: string
  years: number[]
  chosen: number | null
  /** The name of the choice that isn't a year. */
  otherwise: string
  onChoose: (year: number | null) => void
}

const YearPicker = ({ title, years, chosen, otherwise, onChoose }: Props): ReactElement => (
  <Picker
    title={title}
    summary={String(chosen ?? otherwise)}
    options={[null, ...years].map((year) => ({
      key: String(year),
      label: String(year ?? otherwise),
      isChosen: year === chosen,
      choose: () => onChoose(year),
    }))}
  />
)

export default YearPicker
