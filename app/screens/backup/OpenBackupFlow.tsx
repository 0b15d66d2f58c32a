import { type ReactElement, useState } from "react"

import type { Vault } from "@core/vault/model"

import { ChooseBackupView, type ChosenBackup } from "./ChooseBackupView"
import { PassphraseView } from "./PassphraseView"

interface OpenBackupFlowProps {
  title: string
  onOpen: (backup: Vault) => void
}

/** Picks a backup file and decrypts it. It writes nothing. */
export function OpenBackupFlow({ title, onOpen }: OpenBackupFlowProps): ReactElement {
  const [chosenBackup, setChosenBackup] = useState<ChosenBackup | null>(null)
  if (!chosenBackup) return <ChooseBackupView title={title} onChoose={setChosenBackup} />
  return <PassphraseView {...chosenBackup} onOpen={onOpen} onBack={() => setChosenBackup(null)} />
}
