import { type ReactElement, type ReactNode, useState } from "react"
import { View } from "react-native"

import { createStyles } from "@app/theme/createStyles"
import { minHeights, radii, spacing } from "@app/theme/tokens"

import { Text } from "./Text"
import { TextInput, type TextInputProps } from "./TextInput"

export interface TextFieldProps extends TextInputProps {
  label: string
  /** Keeps `label` for screen readers only, where one heading covers several fields. */
  isLabelHidden?: boolean
  error?: string
  hint?: string
  /** Buttons at the end of the field. */
  accessory?: ReactNode
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  accessory,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles()
  const [isFocused, setIsFocused] = useState(false)

  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text preset="caption">{label}</Text>}
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        <TextInput
          aria-label={label}
          {...props}
          style={[styles.input, props.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
        />
        {accessory}
      </View>
      {!!error && (
        <Text preset="caption" color="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {!error && !!hint && <Text preset="secondary">{hint}</Text>}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: minHeights.control,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: { paddingHorizontal: 14, paddingVertical: spacing.md },
  multiline: { minHeight: 104, lineHeight: 22, textAlignVertical: "top" },
}))
