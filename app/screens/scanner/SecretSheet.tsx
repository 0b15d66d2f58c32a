import { type ReactElement, useState } from "react"

import { Button } from "@app/components/base/Button"
import { SecretField } from "@app/components/base/SecretField"
import { Sheet } from "@app/components/base/Sheet"
import { t } from "@app/i18n/translate"
import { parseTotpInput } from "@core/totp/parseTotpInput"
import type { TotpSecret } from "@core/vault/model"

interface SecretSheetProps {
  isOpen: boolean
  onClose: () => void
  onSubmit: (totp: TotpSecret) => void
}

/** Keeps its text while closed, so that a failed save or a stray tap loses nothing. */
export function SecretSheet({ isOpen, onClose, onSubmit }: SecretSheetProps): ReactElement {
  const [input, setInput] = useState("")
  const [error, setError] = useState<string>()

  function changeInput(text: string): void {
    setInput(text)
    setError(undefined)
  }

  function submitInput(): void {
    const result = parseTotpInput(input)
    if (result.kind !== "ok") return setError(t(`authenticator.error.${result.kind}`))
    onClose()
    onSubmit(result.totp)
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("authenticator.enterSecret")}
      footer={<Button label={t("authenticator.useSecret")} onPress={submitInput} />}
    >
      <SecretField
        label={t("authenticator.secret")}
        hint={t("authenticator.secretHint")}
        error={error}
        value={input}
        onChangeText={changeInput}
        onSubmitEditing={submitInput}
        enterKeyHint="done"
        autoFocus
      />
    </Sheet>
  )
}
