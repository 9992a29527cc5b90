import { useRef, useState, type ReactElement } from "react"
import { FlatList, StyleSheet, View } from "react-native"
import PagePreview from "@/components/sharing/PagePreview"
import AppText from "@/components/ui/AppText"
import IconButton from "@/components/ui/IconButton"
import { useFrameSize } from "@/hooks/useFrameSize"
import theme from "@/theme"
import { clamp } from "@/utils/numbers"
import type { SharePage } from "@/utils/images/sharePages"

/** Swipes through the pages. Only the one in view and its neighbours are drawn and kept. */
const PagePager = ({ pages }: { pages: SharePage[] }): ReactElement => {
  const list = useRef<FlatList<SharePage>>(null)
  const [frame, measureFrame] = useFrameSize()
  const [place, setPlace] = useState({ index: 0, width: 0, openedAt: 0 })
  const width = Math.floor(frame?.width ?? 0)
  // A new width gets a new list, which opens on the page that was in view.
  if (place.width !== width) setPlace({ index: place.index, width, openedAt: place.index })

  const noteOffset = (offset: number): void => {
    const index = clamp(Math.round(offset / width), 0, pages.length - 1)
    if (index !== place.index) setPlace({ ...place, index })
  }

  const turn = (step: number): void =>
    list.current?.scrollToIndex({ index: (place.index + step + pages.length) % pages.length, animated: false })

  return (
    <>
      <View onLayout={measureFrame} style={styles.frame}>
        {frame && (
          <FlatList
            key={width}
            ref={list}
            horizontal
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            tabIndex={0}
            data={pages}
            keyExtractor={({ number }) => String(number)}
            renderItem={({ item }) => <PagePreview page={item} width={width} height={frame.height} />}
            getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
            initialScrollIndex={place.openedAt}
            initialNumToRender={1}
            windowSize={3}
            scrollEventThrottle={32}
            onScroll={({ nativeEvent }) => noteOffset(nativeEvent.contentOffset.x)}
            style={[styles.list, { width }]}
          />
        )}
      </View>
      {pages.length > 1 && (
        <View style={styles.turner}>
          <IconButton icon="chevron-left" label="Previous page" onPress={() => turn(-1)} />
          <AppText variant="label" color={theme.colors.onBackground} aria-live="polite" style={styles.position}>
            {`Page ${place.index + 1} of ${pages.length}`}
          </AppText>
          <IconButton icon="chevron-right" label="Next page" onPress={() => turn(1)} />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  list: { position: "absolute" },
  turner: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  position: { flexShrink: 1, minWidth: 120, textAlign: "center" },
})

export default PagePager
