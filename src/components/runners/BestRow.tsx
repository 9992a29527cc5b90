import { router } from "expo-router"
import { memo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import ChevronRow from "@/components/ui/ChevronRow"
import Copy from "@/components/ui/Copy"
import { useWindowClass } from "@/hooks/useWindowClass"
import theme from "@/theme"
import type { Unit } from "@/types"
import type { TimedRace } from "@/utils/bests"
import { COURSE_LABELS } from "@/utils/courses"
import { shortDayText } from "@/utils/days"
import { distanceName } from "@/utils/distances"
import { durationText, paceText } from "@/utils/durations"

const BestRow = ({ race, unit }: { race: TimedRace; unit: Unit }): ReactElement => {
  const hasRoomBeside = useWindowClass().textScale < 1.4
  const contest = `${distanceName(race, unit)} · ${COURSE_LABELS[race.courseType]}`
  const time = durationText(race.finishSeconds)
  const pace = paceText(race.finishSeconds, race.distanceMeters, unit)
  const day = shortDayText(race.date)
  const title = hasRoomBeside ? [contest] : [contest, time]
  const detail = hasRoomBeside ? [race.name, day] : [pace, race.name, day]
  return (
    <ChevronRow
      title={title.join("\n")}
      detail={detail.join("\n")}
      label={[...title, ...detail, ...(hasRoomBeside ? [time, pace] : [])].join(", ")}
      onPress={() => router.navigate(`/bib/${race.id}`)}
      trailing={
        hasRoomBeside && (
          <View style={styles.result}>
            <Copy variant="heading">{time}</Copy>
            <Copy variant="small" color={theme.colors.inkMuted}>
              {pace}
            </Copy>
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
