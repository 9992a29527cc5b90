import { CameraView } from "expo-camera"
import { router } from "expo-router"
import { useEffect, useRef, useState, type ReactElement } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import { takeUprightPhoto } from "@/components/capture/takeUprightPhoto"
import AppText from "@/components/ui/AppText"
import IconButton from "@/components/ui/IconButton"
import { goBack } from "@/components/ui/goBack"
import EmptyState from "@/components/ui/EmptyState"
import TitledScreen from "@/components/ui/TitledScreen"
import Tappable from "@/components/ui/Tappable"
import TextButton from "@/components/ui/TextButton"
import { useAppDispatch } from "@/hooks/storeHooks"
import { useOneAtATime } from "@/hooks/useOneAtATime"
import { useWindowClass } from "@/hooks/useWindowClass"
import { reportingFailure } from "@/reducers/bannerSlice"
import { addPhotos } from "@/reducers/photoThunks"
import theme from "@/theme"
import type { PhotoPurpose } from "@/utils/drafts/draft"

const SHUTTER_SIZE = 72
const TITLE = "New photo"

const CameraScreen = ({ purpose }: { purpose: PhotoPurpose }): ReactElement => {
  const dispatch = useAppDispatch()
  const camera = useRef<CameraView>(null)
  const [status, setStatus] = useState<"starting" | "ready" | "failed">("starting")
  const [isTorchOn, setTorchOn] = useState(false)
  const [isShooting, runShot] = useOneAtATime()
  const { isShort } = useWindowClass()

  // The person may go back while the photo is being prepared.
  const shooting = useRef<AbortController>(undefined)
  useEffect(() => () => shooting.current?.abort(), [])

  const shoot = (): Promise<void> =>
    runShot(async () => {
      const { signal } = (shooting.current = new AbortController())
      const shot = await dispatch(reportingFailure(async () => camera.current && takeUprightPhoto(camera.current)))
      if (!shot || !(await dispatch(addPhotos({ source: "camera", files: [shot], purpose }, signal)))) return
      if (purpose.retakesDraftId) goBack()
      else router.replace("/shape")
    })

  if (status === "failed") {
    return (
      <TitledScreen title={TITLE}>
        <EmptyState
          title="The camera didn't start"
          message="Another app may be using it. You can also add the bib from your photo library."
        >
          <TextButton label="Go back" onPress={goBack} />
        </EmptyState>
      </TitledScreen>
    )
  }

  return (
    <TitledScreen title={TITLE}>
      <View style={[styles.body, isShort && styles.sideBySide]}>
        <CameraView
          ref={camera}
          facing="back"
          enableTorch={isTorchOn}
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setStatus("ready")}
          onMountError={() => setStatus("failed")}
          style={styles.preview}
        />
        {!isShort && (
          <AppText variant="small" color={theme.colors.onBackground} style={styles.hint}>
            Lay it flat, with all four corners in view
          </AppText>
        )}
        <View style={[styles.controls, isShort && styles.controlsBeside]}>
          <IconButton
            icon={isTorchOn ? "flashlight" : "flashlight-off"}
            label={isTorchOn ? "Turn torch off" : "Turn torch on"}
            color={isTorchOn ? theme.colors.gold : theme.colors.onBackground}
            onPress={() => setTorchOn(!isTorchOn)}
          />
          <Tappable aria-label="Take photo" disabled={status !== "ready"} onPress={shoot} style={styles.shutter}>
            {isShooting && <ActivityIndicator aria-hidden color={theme.colors.text} />}
          </Tappable>
          <View style={styles.balance} />
        </View>
      </View>
    </TitledScreen>
  )
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  sideBySide: { flexDirection: "row" },
  preview: { flex: 1, backgroundColor: theme.colors.viewfinder },
  hint: { textAlign: "center", paddingTop: 12, paddingHorizontal: theme.gap },
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "space-evenly", padding: theme.gap },
  controlsBeside: { flexDirection: "column" },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    borderRadius: SHUTTER_SIZE / 2,
    borderWidth: 5,
    borderColor: theme.colors.card,
    backgroundColor: theme.colors.action,
    alignItems: "center",
    justifyContent: "center",
  },
  balance: { width: theme.touchTarget, height: theme.touchTarget },
})

export default CameraScreen
