import { openSettings } from "expo-linking"

/** Resolves to advice where the app can't open its settings itself. */
export const openAppSettings = async (): Promise<string | undefined> => {
  await openSettings()
  return undefined
}
