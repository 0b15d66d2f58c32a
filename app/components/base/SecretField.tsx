import { type ReactElement, useState } from "react"
import { StyleSheet } from "react-native"

import { fonts } from "@app/theme/tokens"

import { PasswordText } from "./PasswordText"
import { RevealButton } from "./RevealButton"
import { TextField, type TextFieldProps } from "./TextField"

export interface SecretFieldProps extends TextFieldProps {
  /** Reveals an existing value on focus. iOS would erase a masked one at the first keystroke. */
  revealsToEdit?: boolean
}

/** A masked text field with a reveal button. */
export function SecretField({
  accessory,
  revealsToEdit = false,
  onFocus,
  ...props
}: SecretFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false)
  return (
    <TextField
      {...props}
      onFocus={(event) => {
        if (revealsToEdit && props.value) setIsRevealed(true)
        onFocus?.(event)
      }}
      secureTextEntry={!isRevealed}
      // Android keyboards learn from a revealed password unless its input type says what it is.
      keyboardType={isRevealed ? "visible-password" : "default"}
      style={!!props.value && styles.secret}
      formattedValue={isRevealed && <PasswordText password={props.value ?? ""} numberOfLines={1} />}
      accessory={
        <>
          <RevealButton name={props.label} isRevealed={isRevealed} onChange={setIsRevealed} />
          {accessory}
        </>
      }
    />
  )
}

const styles = StyleSheet.create({ secret: { fontFamily: fonts.mono, paddingRight: 0 } })
