import { router } from "expo-router"
import { useEffect } from "react"

const holdReload = (event: Event): void => event.preventDefault()

const turnIntoAppBack = (event: Event & { navigationType?: string; userInitiated?: boolean }): void => {
  if (event.navigationType !== "traverse" || !event.userInitiated || !event.cancelable) return
  event.preventDefault()
  router.back()
}

/** The browser's own Back and Reload go round the navigator, so they are caught here while there is unsaved work. */
export const useBrowserExits = (isGuarding: boolean, survivesReload: boolean): void =>
  useEffect(() => {
    if (!isGuarding) return
    const listening = new AbortController()
    const { navigation } = window as { navigation?: EventTarget }
    if (!survivesReload) window.addEventListener("beforeunload", holdReload, { signal: listening.signal })
    navigation?.addEventListener("navigate", turnIntoAppBack, { signal: listening.signal })
    return () => listening.abort()
  }, [isGuarding, survivesReload])
