import { Camera } from "expo-camera"
import { router } from "expo-router"
import { useEffect, useRef, useState } from "react"
import { isLibraryRestricted, PICKER_COPIES_FIRST, pickPhotos } from "@/components/capture/pickPhotos"
import { useAppDispatch } from "@/hooks/storeHooks"
import { bannerShown } from "@/reducers/bannerSlice"
import { notingPick } from "@/reducers/draftResumeThunks"
import { startGenerated } from "@/reducers/draftThunks"
import { addPhotos } from "@/reducers/photoThunks"
import type { PhotoPurpose } from "@/utils/drafts/draft"
import { explainFailure } from "@/utils/failures"
import { MOST_PHOTOS_AT_ONCE } from "@/utils/images/imageLimits"

export type RefusedSource = "camera" | "library"

export interface PhotoSources {
  isForNewBib: boolean
  refused: RefusedSource | undefined
  isPreparing: boolean
  camera: () => Promise<void>
  library: () => Promise<void>
  generated: () => void
  /** Calls off a photo that is being prepared, and forgets a refusal. */
  cancel: () => void
}

/** The ways to a bib's image. `onDone` runs as the next screen opens. */
export const usePhotoSources = (purpose: PhotoPurpose, onDone: () => void): PhotoSources => {
  const dispatch = useAppDispatch()
  const [refused, setRefused] = useState<RefusedSource>()
  const [isPreparing, setPreparing] = useState(false)
  const picking = useRef<AbortController>(undefined)
  const isForNewBib = !purpose.replacesRaceId && !purpose.retakesDraftId
  useEffect(() => () => picking.current?.abort(), [])

  const pick = async (signal: AbortSignal): Promise<void> => {
    setPreparing(PICKER_COPIES_FIRST)
    let failure: unknown
    const files = await pickPhotos(isForNewBib ? MOST_PHOTOS_AT_ONCE : 1).catch((error: unknown) => {
      failure = error
      return []
    })
    if (files.length === 0) {
      setPreparing(false)
      // The system's picker needs no permission, so one is only blamed when nothing comes back.
      if (await isLibraryRestricted()) setRefused("library")
      else if (failure)
        dispatch(
          bannerShown({
            tone: "failure",
            text: `The library handed over no photo. One may be only in the cloud. ${explainFailure(failure)}`,
          }),
        )
      return
    }

    setRefused(undefined)
    setPreparing(!signal.aborted)
    const isOpen = await dispatch(addPhotos({ source: "library", files, purpose }, signal))
    if (!signal.aborted) setPreparing(false)
    if (!isOpen) return
    onDone()
    router.navigate("/shape")
  }

  return {
    isForNewBib,
    refused,
    isPreparing,

    camera: async () => {
      if (!(await Camera.requestCameraPermissionsAsync()).granted) return setRefused("camera")
      setRefused(undefined)
      onDone()
      router.navigate({ pathname: "/capture", params: { ...purpose } })
    },

    // The picker takes a moment to appear, in which a second tap would open it again.
    library: async () => {
      if (picking.current && !picking.current.signal.aborted) return
      const attempt = (picking.current = new AbortController())
      await dispatch(notingPick(() => pick(attempt.signal))).finally(() => attempt.abort())
    },

    generated: () => {
      dispatch(startGenerated())
      onDone()
      router.navigate("/generate")
    },

    cancel: () => {
      picking.current?.abort()
      setPreparing(false)
      setRefused(undefined)
    },
  }
}
