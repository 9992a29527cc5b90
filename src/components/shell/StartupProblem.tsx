import type { ReactElement } from "react"
import ImportButton from "@/components/backup/ImportButton"
import { useRetryStartup } from "@/components/shell/useRetryStartup"
import Icon from "@/components/ui/Icon"
import Screen from "@/components/ui/Screen"
import EmptyState from "@/components/ui/EmptyState"
import TextButton from "@/components/ui/TextButton"
import type { StartupFailure } from "@/reducers/startupSlice"
import theme from "@/theme"

const StartupProblem = ({ failure }: { failure: StartupFailure }): ReactElement => {
  const retry = useRetryStartup()
  const isWaiting = failure.cause === "open elsewhere"
  return (
    <Screen>
      <EmptyState
        picture={<Icon name={isWaiting ? "timer-sand" : "alert-circle-outline"} size={56} color={theme.colors.gold} />}
        title={isWaiting ? "Waiting for your bibs" : "Your bibs can't be opened"}
        message={failure.explanation}
      >
        {!isWaiting && <TextButton label="Try again" onPress={retry} />}
        {failure.cause === "damaged" && <ImportButton />}
      </EmptyState>
    </Screen>
  )
}

export default StartupProblem
