import type { ReactElement } from "react"
import { ScrollView, useWindowDimensions } from "react-native"
import DraftNotice from "@/components/capture/DraftNotice"
import AppText from "@/components/ui/AppText"
import IconButton from "@/components/ui/IconButton"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { dismissLost } from "@/reducers/draftResumeThunks"
import theme from "@/theme"
import { lostText } from "@/utils/drafts/draftTexts"

const MOST_OF_WINDOW = 0.2

/** Names the picked photos that never arrived, until it is dismissed. */
const LostPhotos = (): ReactElement | null => {
  const dispatch = useAppDispatch()
  const lost = useAppSelector((state) => state.drafts.lost)
  const { height } = useWindowDimensions()
  if (lost.length === 0) return null
  return (
    <DraftNotice
      buttons={<IconButton icon="close" label="Dismiss" color={theme.colors.text} onPress={() => void dispatch(dismissLost())} />}
    >
      <ScrollView role="status" style={{ maxHeight: height * MOST_OF_WINDOW }}>
        <AppText variant="small">{lostText(lost)}</AppText>
      </ScrollView>
    </DraftNotice>
  )
}

export default LostPhotos
