import { router } from "expo-router"

/** A screen opened by a link has nothing behind it, and goes to the wall. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace("/"))
