import { type ReactElement, useState } from "react"

import { t } from "@app/i18n/translate"

import { Button } from "./Button"
import { FileCard } from "./FileCard"
import { Header } from "./Header"
import { Screen } from "./Screen"
import { SecretField } from "./SecretField"

interface PassphraseScreenProps {
  fileName: string
  details: string
  actionLabel: string
  /** Resolves to the error to show, if any. */
  onSubmit: (passphrase: string) => Promise<string | undefined>
  onBack: () => void
}

/** Asks for the passphrase of an encrypted file. */
export function PassphraseScreen(props: PassphraseScreenProps): ReactElement {
  const { fileName, details, actionLabel, onSubmit, onBack } = props
  const [passphrase, setPassphrase] = useState("")
  const [isDecrypting, setIsDecrypting] = useState(false)
  const [error, setError] = useState<string>()

  async function submitPassphrase(): Promise<void> {
    if (isDecrypting) return
    setIsDecrypting(true)
    setError(undefined)
    // Key derivation rejects only when it cannot allocate its memory.
    setError(await onSubmit(passphrase).catch(() => t("backup.open.outOfMemory")))
    setIsDecrypting(false)
  }

  return (
    <Screen
      header={<Header onLeave={onBack} />}
      title={t("backup.open.passphraseTitle")}
      footer={
        <Button
          label={isDecrypting ? t("backup.open.decrypting") : actionLabel}
          isDisabled={passphrase === ""}
          isLoading={isDecrypting}
          onPress={() => void submitPassphrase()}
        />
      }
    >
      <FileCard name={fileName} details={details} />
      <SecretField
        label={t("backup.passphrase")}
        value={passphrase}
        error={error}
        onChangeText={setPassphrase}
        onSubmitEditing={() => void submitPassphrase()}
        enterKeyHint="done"
        autoFocus
      />
    </Screen>
  )
}
