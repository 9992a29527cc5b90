import { Stack, useLocalSearchParams } from "expo-router"
import type { ReactElement } from "react"
import BibDetail from "@/components/bibs/BibDetail"
import { useRouteBib } from "@/components/bibs/useRouteBib"
import BackToWall from "@/components/shell/BackToWall"

// From iOS 26 a swipe to the right goes back from anywhere. Here it leafs, and only one from the edge goes back.
const OPTIONS = { fullScreenGestureEnabled: false }

const BibRoute = (): ReactElement => {
  const bib = useRouteBib()
  const { added, alone } = useLocalSearchParams<{ added?: string; alone?: string }>()
  if (!bib) return <BackToWall />
  return (
    <>
      <Stack.Screen options={OPTIONS} />
      <BibDetail opened={bib} isJustAdded={Boolean(added)} isAlone={Boolean(alone)} />
    </>
  )
}

export default BibRoute
