import type { ReactElement, ReactNode, Ref } from "react"
import { StyleSheet, View, type TextInput as NativeTextInput } from "react-native"
import { TextInput, type TextInputProps } from "react-native-paper"
import AppText from "@/components/ui/AppText"
import { forgetTap } from "@/components/ui/doubleTap"
import theme from "@/theme"

export interface TextFieldProps extends Omit<TextInputProps, "label" | "error" | "onChange" | "ref"> {
  label: string
  isRequired?: boolean
  problem?: string
  /** How the text was understood, or a hint. A problem takes its place. */
  note?: string
  /** A control to the right of the box. */
  beside?: ReactNode
  ref?: Ref<NativeTextInput>
  /** The view around the label, the box and the note. */
  frameRef?: Ref<View>
}

/** A labelled box, for a card or a dialog. The line below it is always there, so nothing jumps when a problem appears. */
const TextField = ({
  label,
  isRequired,
  problem,
  note,
  beside,
  ref,
  frameRef,
  multiline,
  ...rest
}: TextFieldProps): ReactElement => (
  <View ref={frameRef} collapsable={false} style={styles.field}>
    <AppText variant="label" aria-hidden>
      {label}
      {isRequired ? (
        <AppText variant="small" color={theme.colors.textMuted}>
          {" "}
          (required)
        </AppText>
      ) : null}
    </AppText>
    <View style={styles.line}>
      <TextInput
        {...rest}
        ref={ref}
        onChange={forgetTap}
        mode="outlined"
        multiline={multiline}
        aria-label={label}
        accessibilityHint={problem ?? note}
        error={Boolean(problem)}
        placeholderTextColor={theme.colors.border}
        outlineStyle={styles.outline}
        style={[styles.box, multiline ? styles.tall : styles.oneLine]}
      />
      {beside}
    </View>
    <AppText variant="small" aria-live="polite" color={problem ? theme.colors.danger : theme.colors.textMuted}>
      {problem ?? note ?? "\u00A0"}
    </AppText>
  </View>
)

const styles = StyleSheet.create({
  field: { gap: 4 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  box: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 110,
    minWidth: 0,
    fontSize: theme.fontSizes.body,
    backgroundColor: theme.colors.card,
  },
  oneLine: { height: Math.max(theme.touchTarget, 2 * theme.fontSizes.body) },
  tall: { minHeight: 96 },
  outline: { borderRadius: theme.radii.control },
})

export default TextField
