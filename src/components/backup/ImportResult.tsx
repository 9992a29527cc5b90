import { useEffect, type ReactElement } from "react"
import { AccessibilityInfo } from "react-native"
import AppText from "@/components/ui/AppText"
import Dialog from "@/components/ui/Dialog"
import TextButton from "@/components/ui/TextButton"
import { useAppDispatch } from "@/hooks/storeHooks"
import { closeImport } from "@/reducers/importThunks"

const ImportResult = ({ title, lines }: { title: string; lines: string[] }): ReactElement => {
  const dispatch = useAppDispatch()
  const close = (): void => void dispatch(closeImport())
  const spoken = `${title}. ${lines.join(" ")}`

  useEffect(() => AccessibilityInfo.announceForAccessibility(spoken), [spoken])

  return (
    <Dialog
      testID="import-result"
      title={title}
      onDismiss={close}
      actions={<TextButton look="link" label="OK" onPress={close} />}
    >
      {lines.map((line) => (
        <AppText key={line}>{line}</AppText>
      ))}
    </Dialog>
  )
}

export default ImportResult
