import { router, useFocusEffect } from "expo-router"

const returnToWall = (): void => router.dismissTo("/")

/** For an address that names nothing: a deleted bib, a finished flow, a mistyped link. */
const BackToWall = (): null => {
  useFocusEffect(returnToWall)
  return null
}

export default BackToWall
