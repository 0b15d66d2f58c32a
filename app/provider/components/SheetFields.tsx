import type { ReactElement } from "react"
import { KeyboardController } from "react-native-keyboard-controller"

import { SearchField } from "@app/components/base/SearchField"
import { SecretField } from "@app/components/base/SecretField"
import { TextField } from "@app/components/base/TextField"

import type { SheetField } from "../SheetView"

interface SheetFieldsProps {
  fields: SheetField[]
  onEdit: (name: SheetField["name"], value: string) => void
}

export function SheetFields({ fields, onEdit }: SheetFieldsProps): ReactElement[] {
  return fields.map(({ name, label, value, error }) => {
    const inputProps = { value, onChangeText: (text: string) => onEdit(name, text) }
    if (name === "query") {
      return <SearchField key={name} {...inputProps} placeholder={label} autoFocus />
    }
    if (name === "password") {
      return <SecretField key={name} {...inputProps} label={label} error={error} />
    }
    return (
      <TextField
        key={name}
        {...inputProps}
        label={label}
        error={error}
        inputMode={name === "username" ? "email" : "text"}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => KeyboardController.setFocusTo("next")}
      />
    )
  })
}
