import { useLocalSearchParams } from "expo-router"
import { useAppSelector } from "@/hooks/storeHooks"
import { useKept } from "@/hooks/useKept"
import { selectBibById } from "@/reducers/selectors"
import type { Bib } from "@/types"

/** The bib that the route's raceId names. */
export const useRouteBib = (): Bib | undefined => {
  const { raceId } = useLocalSearchParams<{ raceId: string }>()
  return useKept(useAppSelector((state) => selectBibById(state, raceId)))
}
