import { getCalendars, getLocales } from "expo-localization"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import DateTimePicker from "react-native-ui-datepicker"
import theme from "@/theme"
import { localDay, monthOf, yearOf } from "@/utils/days"

const SUNDAY = 1

interface Props {
  year: number
  /** From 1 to 12. */
  month: number
  day: string | undefined
  earliest: string
  latest: string
  onPick: (day: string) => void
}

// The calendar works in the device's zone, going in and coming out, so the day that is tapped is the day that is taken.
const MonthCalendar = ({ year, month, day, earliest, latest, onPick }: Props): ReactElement => (
  <DateTimePicker
    mode="single"
    hideHeader
    year={year}
    month={month - 1}
    date={day && yearOf(day) === year && monthOf(day) === month ? day : undefined}
    minDate={earliest}
    maxDate={latest}
    locale={getLocales()[0].languageCode ?? "en"}
    firstDayOfWeek={(getCalendars()[0].firstWeekday ?? SUNDAY) - SUNDAY}
    onChange={({ date }) => onPick(localDay(date as Date))}
    styles={styles}
  />
)

const styles = StyleSheet.create({
  weekday_label: { color: theme.colors.inkMuted, fontFamily: theme.fonts.regular },
  day: { borderRadius: theme.radii.control },
  day_label: { color: theme.colors.ink, fontFamily: theme.fonts.medium, fontSize: theme.fontSizes.small },
  today: { borderWidth: 1, borderColor: theme.colors.border },
  selected: { backgroundColor: theme.colors.row },
  disabled: { opacity: theme.pressedOpacity },
})

export default MonthCalendar
