import type { ReactElement } from "react"
import Picker from "@/components/ui/Picker"
import type { Runner } from "@/types"
import { runnersText } from "@/utils/race/runners"

const EVERYONE = "All runners"

interface Props {
  runners: Runner[]
  scope: Runner[]
  onChoose: (runnerIds: string[]) => void
}

const RunnerPicker = ({ runners, scope, onChoose }: Props): ReactElement => {
  const isEveryone = runners.length > 1 && scope.length === runners.length
  const everyone = { key: "everyone", label: EVERYONE, isChosen: isEveryone, choose: () => onChoose([]) }
  const each = runners.map((runner) => ({
    key: runner.id,
    label: runner.name,
    dotColor: runner.color,
    isChosen: !isEveryone && scope.includes(runner),
    choose: () => onChoose([runner.id]),
  }))
  return (
    <Picker
      title="Runner"
      summary={isEveryone ? EVERYONE : runnersText(scope)}
      options={runners.length > 1 ? [everyone, ...each] : each}
    />
  )
}

export default RunnerPicker
