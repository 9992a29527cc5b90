import type { ReactElement } from "react"
import IconButton from "@/components/ui/IconButton"
import { useAppDispatch } from "@/hooks/storeHooks"
import { setFavorite } from "@/reducers/bibsSlice"
import theme from "@/theme"
import type { Bib } from "@/types"

const FavoriteButton = ({ bib: { id, isFavorite } }: { bib: Bib }): ReactElement => {
  const dispatch = useAppDispatch()
  return (
    <IconButton
      icon={isFavorite ? "star" : "star-outline"}
      label={isFavorite ? "Remove from favorites" : "Add to favorites"}
      color={isFavorite ? theme.colors.gold : theme.colors.onBackground}
      onPress={() => dispatch(setFavorite(id, !isFavorite))}
    />
  )
}

export default FavoriteButton
