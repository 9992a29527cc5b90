import { router } from "expo-router"
import { memo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import ChevronRow from "@/components/ui/ChevronRow"
import AppText from "@/components/ui/AppText"
import { useWindowClass } from "@/hooks/useWindowClass"
import theme from "@/theme"
import type { Unit } from "@/types"
import type { TimedRace } from "@/utils/race/bests"
import { COURSE_LABELS } from "@/utils/race/courses"
import { durationText, paceText } from "@/utils/race/durations"
import { shortDateText } from "@/utils/race/raceDates"
import { isolated } from "@/utils/textDirection"

const BestRow = ({ race, distanceName, unit }: { race: TimedRace; distanceName: string; unit: Unit }): ReactElement => {
  const hasRoomBeside = !useWindowClass().hasLargeText
  const contest = `${distanceName} · ${COURSE_LABELS[race.courseType]}`
  const time = durationText(race.finishSeconds)
  const pace = paceText(race.finishSeconds, race.distanceMeters, unit)
  const day = shortDateText(race)
  const title = hasRoomBeside ? [contest] : [contest, time]
  const detail = hasRoomBeside ? [race.name, day] : [pace, race.name, day]
  return (
    <ChevronRow
      title={title.join("\n")}
      detail={detail.map(isolated).join("\n")}
      label={[...title, ...detail, ...(hasRoomBeside ? [time, pace] : [])].join(", ")}
      onPress={() => router.navigate(`/bib/${race.id}?alone=1`)}
      trailing={
        hasRoomBeside && (
          <View style={styles.result}>
            <AppText variant="heading">{time}</AppText>
            <AppText variant="small" color={theme.colors.textMuted}>
              {pace}
            </AppText>
          </View>
        )
      }
    />
  )
}

const styles = StyleSheet.create({
  result: { alignItems: "flex-end", gap: 2, marginRight: -8 },
})

export default memo(BestRow)
