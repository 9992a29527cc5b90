import { openURL } from "expo-linking"
import { openBrowserAsync } from "expo-web-browser"

/** In the in-app browser, or else the system's. */
export const openResults = async (link: string): Promise<void> => {
  // Android finds no browser for a scheme in capitals.
  const address = link.replace(/^https?/i, (scheme) => scheme.toLowerCase())
  await openBrowserAsync(address).catch(() => openURL(address))
}
