import { Camera } from "expo-camera"
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from "expo-image-picker"
import { router } from "expo-router"
import { useState } from "react"
import { useAppDispatch } from "@/hooks/storeHooks"
import { useOneAtATime } from "@/hooks/useOneAtATime"
import { bannerShown } from "@/reducers/bannerSlice"
import { openPhoto, reopenOriginal, type Opening } from "@/reducers/draftSlice"
import { NOT_A_PHOTO } from "@/utils/images/imageLimits"

export type RefusedSource = "camera" | "library"

interface PhotoSources {
  refused: RefusedSource | undefined
  isPreparing: boolean
  fromCamera: () => Promise<void>
  fromLibrary: () => Promise<void>
  fromOriginal: (raceId: string) => Promise<void>
}

const isLibraryRestricted = async (): Promise<boolean> => {
  const { status, accessPrivileges } = await getMediaLibraryPermissionsAsync()
  return status === "denied" || accessPrivileges === "limited"
}

/** The ways to a photo, for a new bib or for the race given. `onLeave` runs as the next screen opens. */
export const usePhotoSources = (raceId: string | undefined, onLeave: () => void): PhotoSources => {
  const dispatch = useAppDispatch()
  const [refused, setRefused] = useState<RefusedSource>()
  const [isPreparing, prepare] = useOneAtATime()

  const goTo = (pathname: "/capture" | "/shape"): void => {
    onLeave()
    router.navigate({ pathname, params: raceId ? { raceId } : {} })
  }

  const shape = (opening: Opening): Promise<void> =>
    prepare(async () => {
      if (await dispatch(opening)) goTo("/shape")
    })

  return {
    refused,
    isPreparing,

    fromCamera: async () => {
      if ((await Camera.requestCameraPermissionsAsync()).granted) goTo("/capture")
      else setRefused("camera")
    },

    // The system's picker needs no permission, so one is only blamed when nothing comes back.
    fromLibrary: async () => {
      const result = await launchImageLibraryAsync({ mediaTypes: "images", quality: 1 }).catch(() => null)
      if (result?.assets?.[0]) await shape(openPhoto(result.assets[0]))
      else if (await isLibraryRestricted()) setRefused("library")
      else if (!result) dispatch(bannerShown({ tone: "failure", text: NOT_A_PHOTO }))
    },

    fromOriginal: (id) => shape(reopenOriginal(id)),
  }
}
