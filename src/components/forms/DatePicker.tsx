import { useState, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import MonthCalendar from "@/components/forms/MonthCalendar"
import AppText from "@/components/ui/AppText"
import Dialog from "@/components/ui/Dialog"
import Tappable from "@/components/ui/Tappable"
import TextButton from "@/components/ui/TextButton"
import { useWindowClass } from "@/hooks/useWindowClass"
import theme from "@/theme"
import { dayOf, localDay, monthText, yearOf } from "@/utils/race/days"
import { latestRaceDay, type RaceDate } from "@/utils/race/raceDates"

// Earlier years can be typed.
const YEARS_OFFERED = 72
const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1)

interface Props {
  chosen: RaceDate | undefined
  onPick: (date: RaceDate) => void
  onClose: () => void
}

/** Year, month, day: three taps for any race, however long ago. It can stop at the year or the month. */
const DatePicker = ({ chosen, onPick, onClose }: Props): ReactElement => {
  const [year, setYear] = useState<number>()
  const [month, setMonth] = useState<number>()
  const { hasLargeText } = useWindowClass()
  const latest = latestRaceDay(localDay())
  const years = Array.from({ length: YEARS_OFFERED }, (_, index) => yearOf(latest) - index)

  const chosenDay = chosen?.datePrecision === "DAY" ? chosen.date : undefined
  const isChosenMonth = (first: string): boolean =>
    chosen?.datePrecision !== "YEAR" && chosen?.date.slice(0, 7) === first.slice(0, 7)

  const stepBack = (): void => (month ? setMonth(undefined) : setYear(undefined))
  const actions = (
    <>
      {year ? <TextButton look="link" label={month ? "Other month" : "Other year"} onPress={stepBack} /> : null}
      <TextButton look="link" label="Cancel" onPress={onClose} />
    </>
  )
  const choice = (label: string, isChosen: boolean, onPress: () => void): ReactElement => (
    <Tappable key={label} onPress={onPress} style={[styles.choice, hasLargeText && styles.wide, isChosen && styles.chosen]}>
      <AppText variant="strong">{label}</AppText>
    </Tappable>
  )

  if (year && month) {
    return (
      <Dialog title={`${monthText(month)} ${year}`} onDismiss={onClose} actions={actions}>
        <MonthCalendar
          year={year}
          month={month}
          chosen={chosenDay}
          latest={latest}
          onPick={(date) => onPick({ date, datePrecision: "DAY" })}
        />
        <TextButton
          look="link"
          label={`Just ${monthText(month)} ${year}`}
          onPress={() => onPick({ date: dayOf(year, month, 1), datePrecision: "MONTH" })}
        />
      </Dialog>
    )
  }
  return (
    <Dialog title={year ? `Which month of ${year}?` : "Which year?"} onDismiss={onClose} actions={actions}>
      <View style={styles.choices}>
        {year
          ? MONTHS.filter((option) => dayOf(year, option, 1) <= latest).map((option) =>
              choice(monthText(option), isChosenMonth(dayOf(year, option, 1)), () => setMonth(option)),
            )
          : years.map((option) => choice(String(option), !!chosen && yearOf(chosen.date) === option, () => setYear(option)))}
      </View>
      {year ? (
        <TextButton
          look="link"
          label={`Just ${year}`}
          onPress={() => onPick({ date: dayOf(year, 1, 1), datePrecision: "YEAR" })}
        />
      ) : null}
    </Dialog>
  )
}

const styles = StyleSheet.create({
  choices: { flexDirection: "row", flexWrap: "wrap" },
  choice: {
    width: "25%",
    minHeight: theme.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radii.control,
  },
  wide: { width: "50%" },
  chosen: { backgroundColor: theme.colors.row },
})

export default DatePicker
