import { useEffect, type ReactElement } from "react"
import { AccessibilityInfo } from "react-native"
import Copy from "@/components/ui/Copy"
import Prompt from "@/components/ui/Prompt"
import TextButton from "@/components/ui/TextButton"
import { useAppDispatch } from "@/hooks/storeHooks"
import { closeImport } from "@/reducers/backupSlice"

const ImportResult = ({ title, lines }: { title: string; lines: string[] }): ReactElement => {
  const dispatch = useAppDispatch()
  const close = (): void => void dispatch(closeImport())
  const spoken = `${title}. ${lines.join(" ")}`

  useEffect(() => AccessibilityInfo.announceForAccessibility(spoken), [spoken])

  return (
    <Prompt
      testID="import-result"
      title={title}
      onDismiss={close}
      actions={<TextButton look="link" label="OK" onPress={close} />}
    >
      {lines.map((line) => (
        <Copy key={line}>{line}</Copy>
      ))}
    </Prompt>
  )
}

export default ImportResult
