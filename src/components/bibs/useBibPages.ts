import { useNavigation } from "expo-router"
import type { NavigationProp } from "expo-router/react-navigation"
import { useEffect, useMemo, useState } from "react"
import { AccessibilityInfo, Platform } from "react-native"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { useKept } from "@/hooks/useKept"
import { selectBibById, selectShownBibs } from "@/reducers/selectors"
import { bibToShow } from "@/reducers/wallSlice"
import type { Bib } from "@/types"
import { newestFirst } from "@/utils/race/bibOrder"

/** Pages are numbered from the bib that was opened, so the one in view keeps its number whatever joins or leaves the wall. */
export interface BibPages {
  /** The bib in view. */
  bib: Bib
  page: number
  /** Where the pager last stood still. */
  restingPage: number
  firstPage: number
  lastPage: number
  bibOn: (page: number) => Bib | undefined
  /** The pager has set off for a page, which is in view from now on. */
  turnTo: (page: number) => void
  restOn: (page: number) => void
}

/** `listed` is the bib as the wall last had it, which gives its place once it has left. */
const including = (bibs: Bib[], listed: Bib | undefined): Bib[] =>
  !listed || bibs.some(({ id }) => id === listed.id) ? bibs : [...bibs, listed].sort(newestFirst)

/**
 * The way through the wall's bibs from the one that was opened. A bib that the wall doesn't show stands alone.
 * One that leaves the wall while in view, as by losing its star, keeps its place until it has slid away.
 */
export const useBibPages = (opened: Bib, isAlone: boolean): BibPages => {
  const dispatch = useAppDispatch()
  const navigation = useNavigation<NavigationProp<{ bib: { raceId: string; added?: string } }>>()
  const [current, setCurrent] = useState({ raceId: opened.id, page: 0 })
  const [resting, setResting] = useState(current)
  const bib = useKept(useAppSelector((state) => selectBibById(state, current.raceId))) ?? opened
  const restingBib = useAppSelector((state) => selectBibById(state, resting.raceId))
  const shown = useAppSelector(selectShownBibs)

  const listed = useKept(isAlone ? undefined : shown.find(({ id }) => id === current.raceId))
  const restingListed = useKept(shown.find(({ id }) => id === resting.raceId))
  const bibs = useMemo(() => {
    if (!listed) return [bib]
    return including(including(shown, listed), restingListed).map(
      (one) => [bib, restingBib].find((now) => now?.id === one.id) ?? one,
    )
  }, [shown, listed, restingListed, bib, restingBib])
  const firstPage = current.page - bibs.indexOf(bib)
  const bibOn = (page: number): Bib | undefined => bibs[page - firstPage]

  useEffect(() => {
    if (!isAlone) dispatch(bibToShow({ raceId: current.raceId, reason: "viewed" }))
  }, [dispatch, isAlone, current.raceId])

  return {
    bib,
    page: current.page,
    restingPage: resting.page,
    firstPage,
    lastPage: firstPage + bibs.length - 1,
    bibOn,

    turnTo: (page) => {
      const next = bibOn(page)
      if (!next) return
      setCurrent({ raceId: next.id, page })
      // Elsewhere the title is a live region.
      if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(next.name)
    },

    restOn: (page) => {
      const raceId = bibOn(page)?.id
      if (!raceId || raceId === resting.raceId) return
      setResting({ raceId, page })
      // So that a reload in the browser opens this bib.
      navigation.setParams({ raceId, added: undefined })
    },
  }
}
