import { type ReactElement, useState } from "react"

import { PassphraseScreen } from "@app/components/base/PassphraseScreen"
import { t } from "@app/i18n/translate"
import { useServices } from "@app/services/ServicesContext"
import { decryptBackup } from "@core/backup/backupEncryption"
import type { Vault } from "@core/vault/model"

import { ChooseBackupView, type ChosenBackup } from "./ChooseBackupView"

interface OpenBackupFlowProps {
  title: string
  onOpen: (backup: Vault) => void
}

/** Picks a backup file and decrypts it. It writes nothing. */
export function OpenBackupFlow({ title, onOpen }: OpenBackupFlowProps): ReactElement {
  const { crypto } = useServices()
  const [chosenBackup, setChosenBackup] = useState<ChosenBackup | null>(null)
  if (!chosenBackup) return <ChooseBackupView title={title} onChoose={setChosenBackup} />

  const { fileName, backupFile } = chosenBackup
  return (
    <PassphraseScreen
      fileName={fileName}
      details={t("backup.itemCount", { count: backupFile.itemCount })}
      actionLabel={t("backup.open.action")}
      onBack={() => setChosenBackup(null)}
      onSubmit={async (passphrase) => {
        const backup = await decryptBackup(crypto, backupFile, passphrase)
        if (!backup) return t("backup.open.wrongPassphrase")
        onOpen(backup)
      }}
    />
  )
}
