import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native"
import type { ReactElement, Ref } from "react"

import { createStyles } from "@app/theme/createStyles"
import { fonts, MAX_FONT_SCALE } from "@app/theme/tokens"
import { useTheme } from "@app/theme/useTheme"

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>
}

/** Whatever is typed in a vault is private, so keyboard learning and system autofill are off. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme()
  const styles = useStyles()
  return (
    <NativeTextInput
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      // iOS offers to save any secure field in its keychain, except one for a one-time code.
      textContentType={props.secureTextEntry ? "oneTimeCode" : "none"}
      keyboardAppearance={isDark ? "dark" : "light"}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      // On iOS this sets the cursor. Android would draw it opaque over the selected text.
      selectionColor={Platform.OS === "ios" ? colors.primary : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.input, style]}
    />
  )
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    // The enclosing field draws the focus ring.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}))
