import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import type { Flip } from "@/components/bibs/useFlip"
import type { BibPages } from "@/components/bibs/useBibPages"
import AppText from "@/components/ui/AppText"
import Icon from "@/components/ui/Icon"
import IconButton from "@/components/ui/IconButton"
import Tappable from "@/components/ui/Tappable"
import { useWindowClass } from "@/hooks/useWindowClass"
import theme from "@/theme"

const color = theme.colors.onBackgroundMuted

interface Props {
  bibPages: BibPages
  flip: Flip
  onTurn: (step: number) => void
}

/** Buttons for what a swipe and a tap on the bib do. They also show that there is more to either side. */
const PagerControls = ({ bibPages: { page, firstPage, lastPage }, flip, onTurn }: Props): ReactElement => {
  const { hasLargeText } = useWindowClass()
  const isAlone = firstPage === lastPage
  const label = flip.showsBack ? "Show the bib" : "Show race details"
  return (
    <View style={styles.row}>
      {!isAlone && (
        <IconButton
          icon="chevron-left"
          label="Newer bib"
          color={color}
          isDisabled={page === firstPage}
          onPress={() => onTurn(-1)}
        />
      )}
      <Tappable aria-label={label} onPress={flip.toggle} style={styles.flip}>
        {!hasLargeText && <Icon name="rotate-3d-variant" size={20} color={color} />}
        <AppText variant="small" color={color} style={styles.label}>
          {hasLargeText ? (flip.showsBack ? "Bib" : "Details") : label}
        </AppText>
      </Tappable>
      {!isAlone && (
        <IconButton
          icon="chevron-right"
          label="Older bib"
          color={color}
          isDisabled={page === lastPage}
          onPress={() => onTurn(1)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  flip: { flex: 1, flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 8, minHeight: theme.touchTarget },
  label: { flexShrink: 1 },
})

export default PagerControls
