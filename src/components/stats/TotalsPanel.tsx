import { memo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Figure from "@/components/stats/Figure"
import AppText from "@/components/ui/AppText"
import Panel from "@/components/ui/Panel"
import theme from "@/theme"
import type { Unit } from "@/types"
import { distanceText } from "@/utils/race/distances"
import { countText, wholeText } from "@/utils/numbers"
import type { Totals } from "@/utils/stats/statistics"

const TotalsPanel = ({ all, timed, unit }: { all: Totals; timed: Totals; unit: Unit }): ReactElement => (
  <Panel testID="totals">
    <View style={styles.figures}>
      <Figure isLarge label="Races" value={wholeText(all.count)} />
      <Figure isLarge label="Total distance" value={distanceText(all.meters, unit)} />
    </View>
    {timed.count < all.count && (
      <AppText variant="small" color={theme.colors.textMuted}>
        {timed.count === 0
          ? "No finish times yet"
          : `${countText(timed.count, "timed race")} · ${distanceText(timed.meters, unit)}`}
      </AppText>
    )}
  </Panel>
)

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
})

export default memo(TotalsPanel)
