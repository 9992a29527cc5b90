import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import AppText from "@/components/ui/AppText"
import theme from "@/theme"
import type { Box } from "@/types"
import { clamp } from "@/utils/numbers"

/** Stands in for a bib whose image is missing. */
const NamePlate = ({ name, box }: { name: string; box: Box }): ReactElement => (
  <View style={[styles.plate, box]}>
    <AppText
      variant="label"
      allowFontScaling={false}
      numberOfLines={3}
      style={[styles.name, { fontSize: clamp(box.width / 8, 9, 28) }]}
    >
      {name}
    </AppText>
  </View>
)

const styles = StyleSheet.create({
  plate: {
    position: "absolute",
    justifyContent: "center",
    padding: 3,
    borderRadius: 4,
    overflow: "hidden",
    backgroundColor: theme.colors.row,
  },
  name: { textAlign: "center" },
})

export default NamePlate
