import type { ReactElement } from "react"
import { useController, useFormContext } from "react-hook-form"

import { SecretField, type SecretFieldProps } from "./SecretField"
import { TextField, type TextFieldProps } from "./TextField"

interface FormFieldProps extends SecretFieldProps {
  name: string
  /** The field that the return key moves to. */
  nextName?: string
  isSecret?: boolean
}

/** A text field bound to the enclosing `FormProvider`. */
export function FormField({ name, nextName, isSecret, ...props }: FormFieldProps): ReactElement {
  const { setFocus } = useFormContext()
  const { field, fieldState } = useController<Record<string, string>>({ name })
  const Field = isSecret ? SecretField : TextField
  const returnKeyProps: Partial<TextFieldProps> =
    nextName === undefined
      ? {}
      : {
          enterKeyHint: "next",
          submitBehavior: "submit",
          onSubmitEditing: () => setFocus(nextName),
        }

  return (
    <Field
      {...returnKeyProps}
      {...props}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  )
}
