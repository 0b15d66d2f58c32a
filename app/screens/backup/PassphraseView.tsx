import { type ReactElement, useState } from "react"

import { Button } from "@app/components/base/Button"
import { FileCard } from "@app/components/base/FileCard"
import { Header } from "@app/components/base/Header"
import { Screen } from "@app/components/base/Screen"
import { SecretField } from "@app/components/base/SecretField"
import { t } from "@app/i18n/translate"
import { useServices } from "@app/services/ServicesContext"
import { decryptBackup } from "@core/backup/backupEncryption"
import type { Vault } from "@core/vault/model"

import type { ChosenBackup } from "./ChooseBackupView"

interface PassphraseViewProps extends ChosenBackup {
  onOpen: (backup: Vault) => void
  onBack: () => void
}

export function PassphraseView({
  fileName,
  backupFile,
  onOpen,
  onBack,
}: PassphraseViewProps): ReactElement {
  const { crypto } = useServices()
  const [passphrase, setPassphrase] = useState("")
  const [isDecrypting, setIsDecrypting] = useState(false)
  const [error, setError] = useState<string>()

  async function openBackup(): Promise<void> {
    if (isDecrypting) return
    setIsDecrypting(true)
    setError(undefined)
    try {
      const backup = await decryptBackup(crypto, backupFile, passphrase)
      if (backup) onOpen(backup)
      else setError(t("backup.open.wrongPassphrase"))
    } catch {
      setError(t("backup.open.outOfMemory"))
    }
    setIsDecrypting(false)
  }

  return (
    <Screen
      header={<Header onLeave={onBack} />}
      title={t("backup.open.passphraseTitle")}
      footer={
        <Button
          label={t(isDecrypting ? "backup.open.decrypting" : "backup.open.action")}
          isDisabled={passphrase === ""}
          isLoading={isDecrypting}
          onPress={() => void openBackup()}
        />
      }
    >
      <FileCard name={fileName} details={t("backup.itemCount", { count: backupFile.itemCount })} />
      <SecretField
        label={t("backup.passphrase")}
        value={passphrase}
        error={error}
        onChangeText={setPassphrase}
        onSubmitEditing={() => void openBackup()}
        enterKeyHint="done"
        autoFocus
      />
    </Screen>
  )
}
