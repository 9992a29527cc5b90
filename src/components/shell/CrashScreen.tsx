import { router, type ErrorBoundaryProps } from "expo-router"
import { hide } from "expo-splash-screen"
import { useEffect, type ReactElement } from "react"
import Screen from "@/components/ui/Screen"
import EmptyState from "@/components/ui/EmptyState"
import TextButton from "@/components/ui/TextButton"

/** Stands in for a screen that has thrown. */
const CrashScreen = ({ error, retry }: ErrorBoundaryProps): ReactElement => {
  useEffect(hide, [])

  const startAgain = (): void => {
    router.dismissTo("/")
    void retry()
  }
  return (
    <Screen>
      <EmptyState title="This screen ran into a problem" message={`Your saved bibs are untouched.\n${error.message}`}>
        <TextButton label="Back to the wall" onPress={startAgain} />
      </EmptyState>
    </Screen>
  )
}

export default CrashScreen
