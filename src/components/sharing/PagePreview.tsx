import { Image } from "expo-image"
import { memo, type ReactElement } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import { CREATING_IMAGE, IMAGE_FAILED } from "@/components/sharing/wording"
import EmptyState from "@/components/ui/EmptyState"
import TextButton from "@/components/ui/TextButton"
import { useDrawnPage } from "@/components/sharing/useDrawnPage"
import theme from "@/theme"
import type { Size } from "@/types"
import { fitInside } from "@/utils/shape/geometry"
import { countText } from "@/utils/numbers"
import { PAGE_SIZES, pageNumberText, type SharePage } from "@/utils/images/sharePages"

const PagePreview = ({ page, ...room }: Size & { page: SharePage }): ReactElement => {
  const { value: address, problem, retry } = useDrawnPage(page)
  const size = fitInside(PAGE_SIZES[page.format], { width: room.width - 8, height: room.height - 2 })
  const description = [page.who, page.when, countText(page.bibs.length, "bib"), pageNumberText(page)].filter(Boolean).join(", ")

  if (problem) {
    return (
      <View style={room}>
        <EmptyState title={IMAGE_FAILED} message={problem}>
          <TextButton look="outline" label="Retry" onPress={retry} />
        </EmptyState>
      </View>
    )
  }
  return (
    <View style={[styles.centred, room]}>
      <View testID="share-page" style={[styles.centred, styles.sheet]}>
        {address ? (
          <Image source={{ uri: address }} accessible accessibilityLabel={description} cachePolicy="none" style={size} />
        ) : (
          <ActivityIndicator size="large" color={theme.colors.gold} aria-label={CREATING_IMAGE} style={size} />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center" },
  sheet: { borderWidth: 1, borderColor: theme.colors.onBackgroundMuted },
})

export default memo(PagePreview)
