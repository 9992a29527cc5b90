import type { ReactElement } from "react"
import GeneratedBibPicture from "@/components/bibs/GeneratedBibPicture"
import PreviewFrame from "@/components/forms/PreviewFrame"
import { DISTANCE_VALUES, useReadings } from "@/components/forms/useReadings"
import { useAppSelector } from "@/hooks/storeHooks"
import type { RaceFormState } from "@/components/forms/useRaceForm"
import { generatedContentOf, GENERATED_SIZE } from "@/imaging/generatedBib"
import { selectUnit } from "@/reducers/selectors"
import type { BibStyle } from "@/types"

/** A generated bib that follows the form as it is typed. */
const LiveGeneratedBib = ({ race, style }: { race: RaceFormState; style: BibStyle }): ReactElement => {
  const unit = useAppSelector(selectUnit)
  const { name, bibNumber, date, datePrecision, distanceCategory, distanceMeters } = useReadings(race, [
    "name",
    "bibNumber",
    "date",
    ...DISTANCE_VALUES,
  ])
  const details = {
    name: name.value ?? "Your race",
    bibNumber: bibNumber.value ?? null,
    date: date.value,
    datePrecision: datePrecision.value,
    distanceCategory: distanceCategory.value,
    distanceMeters: distanceMeters.value,
  }
  return (
    <PreviewFrame of={GENERATED_SIZE}>
      {(size) => <GeneratedBibPicture content={generatedContentOf(details, style, unit)} style={size} />}
    </PreviewFrame>
  )
}

export default LiveGeneratedBib
