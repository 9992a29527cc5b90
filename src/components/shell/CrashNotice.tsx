import { router, type ErrorBoundaryProps } from "expo-router"
import { hide } from "expo-splash-screen"
import { useEffect, type ReactElement } from "react"
import Ground from "@/components/ui/Ground"
import Notice from "@/components/ui/Notice"
import TextButton from "@/components/ui/TextButton"

/** Stands in for a screen that has thrown. */
const CrashNotice = ({ error, retry }: ErrorBoundaryProps): ReactElement => {
  useEffect(hide, [])

  const startAgain = (): void => {
    router.dismissTo("/")
    void retry()
  }
  return (
    <Ground>
      <Notice title="This screen ran into a problem" message={`Your saved bibs are untouched.\n${error.message}`}>
        <TextButton label="Back to the wall" onPress={startAgain} />
      </Notice>
    </Ground>
  )
}

export default CrashNotice
