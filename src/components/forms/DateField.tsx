import { useState, type ReactElement } from "react"
import { Keyboard } from "react-native"
import DayPicker from "@/components/forms/DayPicker"
import RaceField, { type FieldName } from "@/components/forms/RaceField"
import { useReadings } from "@/components/forms/useReadings"
import IconButton from "@/components/ui/IconButton"
import type { RaceFormState } from "@/components/forms/useRaceForm"
import theme from "@/theme"
import { longDayText } from "@/utils/race/days"

const DateField = ({ race, next }: { race: RaceFormState; next?: FieldName }): ReactElement => {
  const [isPicking, setPicking] = useState(false)
  const day = useReadings(race).date.value

  const openPicker = (): void => {
    Keyboard.dismiss()
    setPicking(true)
  }

  const take = (picked: string): void => {
    race.form.setValue("date", picked, { shouldDirty: true, shouldValidate: true })
    setPicking(false)
  }

  return (
    <>
      <RaceField
        race={race}
        name="date"
        next={next}
        placeholder={race.dayHabits.pattern}
        note={day && longDayText(day)}
        beside={<IconButton icon="calendar-month-outline" label="Open calendar" color={theme.colors.link} onPress={openPicker} />}
      />
      {isPicking && <DayPicker day={day} onPick={take} onClose={() => setPicking(false)} />}
    </>
  )
}

export default DateField
