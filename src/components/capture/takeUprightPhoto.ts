import type { CameraView } from "expo-camera"
import { getOrientationAsync, Orientation } from "expo-screen-orientation"
import { Platform } from "react-native"
import type { NewPhotos } from "@/reducers/photoThunks"

// Clockwise quarter turns of the back camera's sensor: those that an EXIF orientation applies, and those that each screen needs.
const TURNS_APPLIED: Record<number, number> = { 1: 0, 6: 1, 3: 2, 8: 3 }
const TURNS_NEEDED: Partial<Record<Orientation, number>> = {
  [Orientation.LANDSCAPE_RIGHT]: 0,
  [Orientation.LANDSCAPE_LEFT]: 2,
  [Orientation.PORTRAIT_DOWN]: 3,
}

/**
 * An iPhone that is held flat over a bib counts as upright to the camera, however its screen is turned. So a turned screen
 * decides. An upright one may only be locked, and then the camera knows better.
 */
export const takeUprightPhoto = async (camera: CameraView): Promise<NewPhotos["files"][number]> => {
  const needed = Platform.OS === "ios" ? TURNS_NEEDED[await getOrientationAsync()] : undefined
  const { uri, exif } = await camera.takePictureAsync({ quality: 0.95, imageType: "jpg", exif: needed !== undefined })
  return { uri, quarterTurns: needed === undefined ? 0 : (needed - (TURNS_APPLIED[exif?.Orientation] ?? needed) + 4) % 4 }
}
