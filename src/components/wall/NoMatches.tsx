import type { ReactElement } from "react"
import EmptyState from "@/components/ui/EmptyState"
import TextButton from "@/components/ui/TextButton"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { useWindowClass } from "@/hooks/useWindowClass"
import { selectFoundBibs, selectSearch } from "@/reducers/selectors"
import { filterCleared } from "@/reducers/wallSlice"

const NoMatches = ({ onAdd }: { onAdd: () => void }): ReactElement => {
  const dispatch = useAppDispatch()
  const { hasLargeText } = useWindowClass()
  const reason = useAppSelector((state) => {
    if (selectFoundBibs(state).length === 0)
      return "Search looks in race names, places, notes, bib numbers, months, years, distances, courses and runners."
    return selectSearch(state).trim() ? "Your filters hide what the search found." : "No race fits all of these filters at once."
  })
  return (
    <EmptyState title="No bibs match" message={hasLargeText ? undefined : reason}>
      <TextButton look="outline" label="Clear filters" onPress={() => dispatch(filterCleared())} />
      <TextButton look="quiet" icon="plus" label="Add Bib" onPress={onAdd} />
    </EmptyState>
  )
}

export default NoMatches
