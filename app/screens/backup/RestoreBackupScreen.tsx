import { type ReactElement, useState } from "react"
import { observer } from "mobx-react-lite"

import { Button } from "@app/components/base/Button"
import { Header } from "@app/components/base/Header"
import { Notice } from "@app/components/base/Notice"
import { Screen } from "@app/components/base/Screen"
import { ItemCountsCard } from "@app/components/vault/ItemCountsCard"
import { t } from "@app/i18n/translate"
import { NotEnrolledView } from "@app/screens/lock/NotEnrolledView"
import { useCreateVault } from "@app/screens/lock/useCreateVault"
import { useSession } from "@app/stores/storeContexts"
import type { Vault } from "@core/vault/model"
import { updateSettings } from "@core/vault/operations"

import { OpenBackupFlow } from "./OpenBackupFlow"

/** Makes a backup the vault of this phone, on first run or in place of one that does not open. */
export const RestoreBackupScreen = observer(function RestoreBackupScreen(): ReactElement {
  const replacesVault = useSession().state.kind !== "noVault"
  const { createVault, isCreating, needsEnrolment } = useCreateVault()
  const [backup, setBackup] = useState<Vault | null>(null)

  if (needsEnrolment) return <NotEnrolledView header={<Header />} />
  if (!backup) return <OpenBackupFlow title={t("lock.restore")} onOpen={setBackup} />

  // Autofill is a system setting, so a new phone needs its reminder again.
  const restoredVault = updateSettings(backup, { isAutofillCardDismissed: false })

  return (
    <Screen
      header={<Header preset="close" />}
      title={t("backup.import.previewTitle", { count: backup.items.length })}
      message={t("backup.restore.previewMessage")}
      footer={
        <Button
          label={t(replacesVault ? "backup.restore.replaceAction" : "backup.restore.action")}
          isLoading={isCreating}
          onPress={() => createVault(restoredVault)}
        />
      }
    >
      {replacesVault && <Notice tone="warning">{t("backup.restore.replaceWarning")}</Notice>}
      <ItemCountsCard items={backup.items} />
    </Screen>
  )
})
