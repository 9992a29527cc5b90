import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from "expo-image-picker"
import type { NewPhotos } from "@/reducers/photoThunks"

/** The picker copies every photo before it answers, and fails as a whole where one can't be had. */
export const PICKER_COPIES_FIRST: boolean = true

/** Empty where the person cancels. */
export const pickPhotos = async (most: number): Promise<NewPhotos["files"]> => {
  const options = { allowsMultipleSelection: most > 1, selectionLimit: most, orderedSelection: true }
  return (await launchImageLibraryAsync({ mediaTypes: "images", quality: 1, ...options })).assets ?? []
}

export const isLibraryRestricted = async (): Promise<boolean> => {
  const { status, accessPrivileges } = await getMediaLibraryPermissionsAsync()
  return status === "denied" || accessPrivileges === "limited"
}
