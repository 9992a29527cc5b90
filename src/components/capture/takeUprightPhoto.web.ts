import type { CameraView } from "expo-camera"
import type { NewPhotos } from "@/reducers/photoThunks"

const LONGEST_WAIT_MS = 10_000
const PAUSE_MS = 50

const lacksPicture = (error: unknown): boolean =>
  error instanceof Error && "code" in error && error.code === "ERR_CAMERA_NOT_READY"

/** In a browser, expo-camera says that it is ready before its first picture has come, so an early shot waits for that. */
export const takeUprightPhoto = async (camera: CameraView): Promise<NewPhotos["files"][number]> => {
  for (let waited = 0; ; waited += PAUSE_MS) {
    try {
      const { uri } = await camera.takePictureAsync({ quality: 0.95, imageType: "jpg" })
      return { uri }
    } catch (error) {
      if (!lacksPicture(error) || waited >= LONGEST_WAIT_MS) throw error
      await new Promise((resolve) => setTimeout(resolve, PAUSE_MS))
    }
  }
}
