import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular"
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold"
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold"
import { useFonts } from "expo-font"
import { hide, preventAutoHideAsync } from "expo-splash-screen"
import { useEffect, type ReactNode } from "react"
import StartupProblem from "@/components/shell/StartupProblem"
import { useStartupWork } from "@/components/shell/useStartupWork"
import { useAppSelector } from "@/hooks/storeHooks"

void preventAutoHideAsync()

/** Keeps the splash up until the collection has loaded, so that no screen ever sees it half there. */
const StartupGate = ({ children }: { children: ReactNode }): ReactNode => {
  const startup = useAppSelector((state) => state.startup)
  const [hasFonts, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold })
  const isWaiting = startup.status === "loading" || !(hasFonts || fontError)
  useStartupWork()

  useEffect(() => {
    if (!isWaiting) hide()
  }, [isWaiting])

  if (isWaiting) return null
  return startup.status === "failed" ? <StartupProblem failure={startup} /> : children
}

export default StartupGate
