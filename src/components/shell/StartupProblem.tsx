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
  return (
    <Screen>
      <EmptyState
        picture={<Icon name="alert-circle-outline" size={56} color={theme.colors.gold} />}
        title="Your bibs can't be opened"
        message={failure.explanation}
      >
        <TextButton label="Try again" onPress={retry} />
        {failure.cause === "damaged" && <ImportButton />}
      </EmptyState>
    </Screen>
  )
}

export default StartupProblem
