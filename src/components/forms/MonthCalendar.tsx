import { getCalendars } from "expo-localization"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import AppText from "@/components/ui/AppText"
import Tappable from "@/components/ui/Tappable"
import theme from "@/theme"
import { dayOfMonth, weekdayText, weeksOf } from "@/utils/race/days"

// expo-localization counts weekdays from 1, and Date from 0.
const SUNDAY = 1

interface Props {
  year: number
  /** From 1 to 12. */
  month: number
  chosen: string | undefined
  latest: string
  onPick: (day: string) => void
}

// Not react-native-ui-datepicker: it sends days through a time zone, and shows the current month for January.
const MonthCalendar = ({ year, month, chosen, latest, onPick }: Props): ReactElement => {
  const days = weeksOf(year, month, (getCalendars()[0].firstWeekday ?? SUNDAY) - SUNDAY)
  return (
    <View style={styles.grid}>
      {days.slice(7, 14).map((day) => (
        <View key={day} style={styles.cell}>
          <AppText variant="small" color={theme.colors.textMuted}>
            {day && weekdayText(day)}
          </AppText>
        </View>
      ))}
      {days.map((day, place) =>
        day ? (
          <Tappable
            key={day}
            disabled={day > latest}
            onPress={() => onPick(day)}
            style={[styles.cell, day === chosen && styles.chosen]}
          >
            <AppText variant="label">{dayOfMonth(day)}</AppText>
          </Tappable>
        ) : (
          <View key={place} style={styles.cell} />
        ),
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -16 },
  cell: { width: "14.28%", minHeight: 44, alignItems: "center", justifyContent: "center", borderRadius: theme.radii.control },
  chosen: { backgroundColor: theme.colors.row },
})

export default MonthCalendar
