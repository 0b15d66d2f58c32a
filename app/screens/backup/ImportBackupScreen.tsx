import { type ReactElement, useState } from "react"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Equal from "lucide-react-native/icons/equal"
import Plus from "lucide-react-native/icons/plus"
import RefreshCw from "lucide-react-native/icons/refresh-cw"
import { observer } from "mobx-react-lite"

import { Button } from "@app/components/base/Button"
import { Card } from "@app/components/base/Card"
import { CountRow } from "@app/components/base/CountRow"
import { Header } from "@app/components/base/Header"
import { Screen } from "@app/components/base/Screen"
import { StateView } from "@app/components/base/StateView"
import { BackToVaultButton } from "@app/components/vault/BackToVaultButton"
import { useVaultUpdate } from "@app/hooks/useVaultUpdate"
import { t } from "@app/i18n/translate"
import { useVaultStore } from "@app/stores/storeContexts"
import { compareBackup, mergeBackup } from "@core/backup/mergeBackup"
import type { Vault } from "@core/vault/model"

import { OpenBackupFlow } from "./OpenBackupFlow"

export const ImportBackupScreen = observer(function ImportBackupScreen(): ReactElement {
  const vaultStore = useVaultStore()
  const updateVault = useVaultUpdate()
  const [backup, setBackup] = useState<Vault | null>(null)
  const [summary, setSummary] = useState<string | null>(null)

  if (!backup) return <OpenBackupFlow title={t("backup.import.title")} onOpen={setBackup} />

  if (summary !== null) {
    return (
      <Screen footer={<BackToVaultButton preset="primary" />}>
        <StateView icon={CircleCheck} title={t("backup.import.doneTitle")} message={summary} />
      </Screen>
    )
  }

  const { newItems, newerItems, unchangedCount } = compareBackup(vaultStore.vault, backup)

  const importBackup = (): void => {
    if (!updateVault((vault, now) => mergeBackup(vault, backup, now))) return
    const counts = { addedCount: newItems.length, updatedCount: newerItems.length }
    setSummary(t("backup.import.doneMessage", counts))
  }

  return (
    <Screen
      header={<Header preset="close" />}
      title={t("backup.import.previewTitle", { count: backup.items.length })}
      message={t("backup.import.previewMessage")}
      footer={<Button label={t("backup.import.action")} onPress={importBackup} />}
    >
      <Card hasTiles>
        <CountRow
          icon={Plus}
          tone="primary"
          title={t("backup.import.new")}
          subtitle={t("backup.import.newHint")}
          count={newItems.length}
        />
        <CountRow
          icon={RefreshCw}
          tone="warning"
          title={t("backup.import.newer")}
          subtitle={t("backup.import.newerHint")}
          count={newerItems.length}
        />
        <CountRow
          icon={Equal}
          tone="info"
          title={t("backup.import.unchanged")}
          subtitle={t("backup.import.unchangedHint")}
          count={unchangedCount}
        />
      </Card>
    </Screen>
  )
})
