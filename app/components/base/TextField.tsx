import { type ReactElement, type ReactNode, useEffect, useState } from "react"
import { AccessibilityInfo, View } from "react-native"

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
  /** A styled copy of the value, which replaces the plain text while the field is not focused. */
  formattedValue?: ReactNode
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  accessory,
  formattedValue,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles()
  const [isFocused, setIsFocused] = useState(false)
  const isFormatted = !!formattedValue && !isFocused

  // `aria-live` has no effect on iOS.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error)
  }, [error])

  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text preset="caption">{label}</Text>}
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        <View style={styles.value}>
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            {...props}
            style={[
              styles.input,
              props.multiline && styles.multiline,
              style,
              isFormatted && styles.hiddenText,
            ]}
            onFocus={(event) => {
              setIsFocused(true)
              onFocus?.(event)
            }}
            onBlur={(event) => {
              setIsFocused(false)
              onBlur?.(event)
            }}
          />
          {isFormatted && (
            <View aria-hidden style={styles.formattedValue}>
              {formattedValue}
            </View>
          )}
        </View>
        {accessory}
      </View>
      {!!error && (
        <Text preset="caption" color="danger" role="alert">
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
  value: { flex: 1, flexDirection: "row", alignSelf: "stretch" },
  formattedValue: {
    position: "absolute",
    inset: 0,
    justifyContent: "center",
    paddingLeft: 14,
    pointerEvents: "none",
  },
  // Android ignores a fully transparent text colour.
  hiddenText: { color: "rgba(0, 0, 0, 0.01)" },
  input: { paddingHorizontal: 14, paddingVertical: spacing.md },
  multiline: { minHeight: 104, lineHeight: 22, textAlignVertical: "top" },
}))
