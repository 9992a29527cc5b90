import type { ReactElement } from "react"
import RaceField, { type FieldName } from "@/components/forms/RaceField"
import type { RaceFormState } from "@/components/forms/useRaceForm"
import { DISTANCE_VALUES, useReadings } from "@/components/forms/useReadings"
import ChipGroup from "@/components/ui/ChipGroup"
import ChoiceChip from "@/components/ui/ChoiceChip"
import { DISTANCE_CATEGORIES, UNITS, type DistanceCategory, type Unit } from "@/types"
import { CATEGORY_LABELS, distanceText, editableDistance, UNIT_LABELS } from "@/utils/race/distances"
import { showsStoredDistance } from "@/utils/race/raceForm"

interface Props {
  race: RaceFormState
  /** Where the custom distance's Next key goes. */
  next?: FieldName
  onPresetChosen?: () => void
}

const DistanceFields = ({ race, next, onPresetChosen }: Props): ReactElement => {
  const { form, context, change, scroll } = race
  const { stored } = context
  const meters = useReadings(race, DISTANCE_VALUES).distanceMeters.value
  const values = form.getValues()

  const chooseCategory = (distanceCategory: DistanceCategory): void => {
    change({ distanceCategory, isDistancePicked: true })
    if (distanceCategory !== "CUSTOM") onPresetChosen?.()
  }

  const chooseUnit = (distanceUnit: Unit): void => {
    // A stored distance is shown in the other unit. A typed number keeps its digits.
    const distanceMeters = showsStoredDistance(values, stored)
      ? editableDistance(stored.distanceMeters, distanceUnit)
      : values.distanceMeters
    change({ distanceUnit, distanceMeters, isDistancePicked: true, isUnitPicked: true })
  }

  return (
    <>
      <ChipGroup ref={scroll.mark("distanceCategory")} label="Distance">
        {DISTANCE_CATEGORIES.map((option) => (
          <ChoiceChip
            key={option}
            label={CATEGORY_LABELS[option]}
            isChosen={option === values.distanceCategory}
            onPress={() => chooseCategory(option)}
          />
        ))}
      </ChipGroup>
      {values.distanceCategory === "CUSTOM" && (
        <RaceField
          race={race}
          name="distanceMeters"
          next={next}
          autoFocus={!values.distanceMeters}
          onChangeText={(distanceMeters) => change({ distanceMeters, isDistancePicked: true })}
          note={meters ? UNITS.map((unit) => distanceText(meters, unit)).join(" = ") : undefined}
          beside={UNITS.map((unit) => (
            <ChoiceChip
              key={unit}
              label={UNIT_LABELS[unit]}
              isChosen={unit === values.distanceUnit}
              onPress={() => chooseUnit(unit)}
            />
          ))}
        />
      )}
    </>
  )
}

export default DistanceFields
