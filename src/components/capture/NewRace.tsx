import { Image } from "expo-image"
import { router } from "expo-router"
import { useMemo, type ReactElement } from "react"
import PreviewFrame from "@/components/forms/PreviewFrame"
import RaceForm from "@/components/forms/RaceForm"
import { useAppDispatch, useAppSelector } from "@/hooks/storeHooks"
import { addBib } from "@/reducers/bibsSlice"
import { typedKept } from "@/reducers/draftSlice"
import { newcomerArrived } from "@/reducers/wallSlice"
import type { NewBibImage, Bib } from "@/types"
import { dataUriOf } from "@/utils/images/dataUri"
import type { RaceFormValues } from "@/utils/race/raceForm"

const NewRace = ({ newImage }: { newImage: NewBibImage }): ReactElement => {
  const dispatch = useAppDispatch()
  const typed = useAppSelector((state) => state.draft.typed)

  const preview = useMemo(() => {
    if (newImage.kind === "GENERATED") return newImage.style
    const { thumbnail } = newImage.photo
    const source = { uri: dataUriOf(thumbnail) }
    return (
      <PreviewFrame of={thumbnail}>
        {(size) => <Image source={source} accessibilityLabel="" cachePolicy="none" style={size} />}
      </PreviewFrame>
    )
  }, [newImage])

  // The finished flow leaves the stack, so Back from the new bib goes to the wall.
  const showBib = ({ id }: Bib): void => {
    dispatch(newcomerArrived(id))
    router.dismissAll()
    router.push({ pathname: "/bib/[raceId]", params: { raceId: id, added: "1" } })
  }

  const reshape = (values: RaceFormValues): void => {
    dispatch(typedKept(values))
    router.back()
  }

  return (
    <RaceForm
      title="Race details"
      preview={preview}
      typed={typed}
      onSave={(entry) => dispatch(addBib(entry, newImage))}
      onSaved={showBib}
      onReshape={newImage.kind === "PHOTO" ? reshape : undefined}
    />
  )
}

export default NewRace
