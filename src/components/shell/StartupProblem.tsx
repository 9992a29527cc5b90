import type { ReactElement } from "react"
import ImportButton from "@/components/backup/ImportButton"
import Glyph from "@/components/ui/Glyph"
import Ground from "@/components/ui/Ground"
import Notice from "@/components/ui/Notice"
import TextButton from "@/components/ui/TextButton"
import { useAppDispatch } from "@/hooks/storeHooks"
import { loadCollection, type StartupFailure } from "@/reducers/startupSlice"
import theme from "@/theme"

const StartupProblem = ({ failure }: { failure: StartupFailure }): ReactElement => {
  const dispatch = useAppDispatch()
  return (
    <Ground>
      <Notice
        picture={<Glyph name="alert-circle-outline" size={56} color={theme.colors.gold} />}
        title="Your bibs can't be opened"
        message={failure.explanation}
      >
        <TextButton label="Try again" onPress={() => dispatch(loadCollection())} />
        {failure.cause === "damaged" && <ImportButton />}
      </Notice>
    </Ground>
  )
}

export default StartupProblem
