import { useState, type ReactElement } from "react"
import { Keyboard } from "react-native"
import DatePicker from "@/components/forms/DatePicker"
import RaceField, { type FieldName } from "@/components/forms/RaceField"
import type { RaceFormState } from "@/components/forms/useRaceForm"
import { useReadings } from "@/components/forms/useReadings"
import IconButton from "@/components/ui/IconButton"
import theme from "@/theme"
import { datePattern, editableDate } from "@/utils/parse/typedDate"
import { longDateText, type RaceDate } from "@/utils/race/raceDates"

const noteFor = (date: RaceDate | undefined): string => {
  if (!date) return "A year or a month is enough"
  return date.datePrecision === "DAY" ? longDateText(date) : `Sometime in ${longDateText(date)}`
}

const DateField = ({ race, next }: { race: RaceFormState; next?: FieldName }): ReactElement => {
  const [isPicking, setPicking] = useState(false)
  const { date, datePrecision } = useReadings(race, ["date"])
  const understood = date.value && datePrecision.value ? { date: date.value, datePrecision: datePrecision.value } : undefined

  const openPicker = (): void => {
    Keyboard.dismiss()
    race.setActiveField("date")
    setPicking(true)
  }

  const take = (picked: RaceDate): void => {
    race.change({ date: editableDate(picked) })
    setPicking(false)
  }

  return (
    <>
      <RaceField
        race={race}
        name="date"
        next={next}
        placeholder={datePattern()}
        note={noteFor(understood)}
        beside={<IconButton icon="calendar-month-outline" label="Open calendar" color={theme.colors.link} onPress={openPicker} />}
      />
      {isPicking && <DatePicker chosen={understood} onPick={take} onClose={() => setPicking(false)} />}
    </>
  )
}

export default DateField
