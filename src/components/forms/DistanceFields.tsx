import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import RaceField from "@/components/forms/RaceField"
import { useReadings } from "@/components/forms/useReadings"
import ChipGroup from "@/components/ui/ChipGroup"
import ChoiceChip from "@/components/ui/ChoiceChip"
import type { RaceFormState } from "@/components/forms/useRaceForm"
import { DISTANCE_CATEGORIES, UNITS, type DistanceCategory, type Unit } from "@/types"
import { CATEGORY_LABELS, distanceText, editableDistance, UNIT_LABELS } from "@/utils/race/distances"
import { showsStoredDistance } from "@/utils/race/raceForm"

const DistanceFields = ({ race }: { race: RaceFormState }): ReactElement => {
  const { form, stored } = race
  const [category, chosenUnit] = useWatch({ control: form.control, name: ["distanceCategory", "distanceUnit"] })
  const meters = useReadings(race).distanceMeters.value

  const readAgain = (): void => {
    void form.trigger(form.getValues("distanceMeters") ? ["distanceMeters", "finishSeconds"] : "finishSeconds")
  }

  const chooseCategory = (option: DistanceCategory): void => {
    form.setValue("distanceCategory", option, { shouldDirty: true })
    readAgain()
  }

  const chooseUnit = (unit: Unit): void => {
    // A stored distance is shown in the other unit. A typed number keeps its digits.
    if (showsStoredDistance(form.getValues(), stored))
      form.setValue("distanceMeters", editableDistance(stored.distanceMeters, unit))
    form.setValue("distanceUnit", unit, { shouldDirty: true })
    readAgain()
  }

  return (
    <>
      <ChipGroup label="Distance">
        {DISTANCE_CATEGORIES.map((option) => (
          <ChoiceChip
            key={option}
            label={CATEGORY_LABELS[option]}
            isChosen={option === category}
            onPress={() => chooseCategory(option)}
          />
        ))}
      </ChipGroup>
      {category === "CUSTOM" && (
        <RaceField
          race={race}
          name="distanceMeters"
          note={meters ? UNITS.map((unit) => distanceText(meters, unit)).join(" = ") : undefined}
          beside={UNITS.map((unit) => (
            <ChoiceChip key={unit} label={UNIT_LABELS[unit]} isChosen={unit === chosenUnit} onPress={() => chooseUnit(unit)} />
          ))}
        />
      )}
    </>
  )
}

export default DistanceFields
