import { type ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"

import { Badge } from "@app/components/base/Badge"
import { Button } from "@app/components/base/Button"
import { CardList } from "@app/components/base/CardList"
import { Header } from "@app/components/base/Header"
import { ListRow } from "@app/components/base/ListRow"
import { Notice } from "@app/components/base/Notice"
import { Screen } from "@app/components/base/Screen"
import { ScreenTitle } from "@app/components/base/ScreenTitle"
import { showToast } from "@app/components/base/toasts"
import { BackToVaultButton } from "@app/components/vault/BackToVaultButton"
import { SiteIcon } from "@app/components/vault/SiteIcon"
import { useVaultUpdate } from "@app/hooks/useVaultUpdate"
import { t } from "@app/i18n/translate"
import { useAppNavigation } from "@app/navigators/routes"
import { useServices } from "@app/services/ServicesContext"
import { useVaultStore } from "@app/stores/storeContexts"
import { spacing } from "@app/theme/tokens"
import { assignTotps } from "@core/totp/assignTotps"
import { type PlannedEntry, planTransfer } from "@core/totp/planTransfer"
import { isTransferComplete, type Transfer } from "@core/totp/transfer"

const SECTION_ORDER = ["rejected", "attached", "created", "duplicate"] as const

export function TransferPreview({ transfer }: { transfer: Transfer }): ReactElement {
  const navigation = useAppNavigation()
  const { crypto } = useServices()
  const vaultStore = useVaultStore()
  const updateVault = useVaultUpdate()
  const [plan] = useState(() => planTransfer(crypto, vaultStore.searchIndex, transfer))
  const assignments = plan.flatMap((entry) => entry.assignment ?? [])
  const count = assignments.length

  function saveCodes(): void {
    const defaultTitle = t("authenticator.untitled")
    if (!updateVault((vault, now) => assignTotps(vault, assignments, { now, defaultTitle }))) return
    showToast(t("authenticator.transfer.added", { count }))
    navigation.popToTop()
  }

  return (
    <Screen
      preset="fixed"
      header={<Header preset="close" title={t("authenticator.transfer.title")} />}
      footer={
        count > 0 ? (
          <Button label={t("authenticator.transfer.add", { count })} onPress={saveCodes} />
        ) : (
          <BackToVaultButton />
        )
      }
    >
      <CardList
        sections={SECTION_ORDER.map((outcome) => ({
          title: t(`authenticator.transfer.section.${outcome}`),
          items: plan.filter((entry) => entry.outcome === outcome),
        }))}
        renderItem={(plannedEntry) => <EntryRow {...plannedEntry} />}
        header={
          <View style={styles.header}>
            <ScreenTitle
              title={t("authenticator.transfer.found", { count: plan.length })}
              message={t(`authenticator.transfer.${count > 0 ? "review" : "nothingNew"}`)}
            />
            {!isTransferComplete(transfer) && (
              <Notice tone="warning">
                {t("authenticator.transfer.incomplete", {
                  scannedCount: transfer.parts.length,
                  partCount: transfer.partCount,
                })}
              </Notice>
            )}
          </View>
        }
      />
    </Screen>
  )
}

function EntryRow({ entry, login }: PlannedEntry): ReactElement {
  const title = login?.title ?? (entry.issuer || entry.label || t("authenticator.untitled"))
  return (
    <ListRow
      leading={<SiteIcon host={login?.websites[0]} name={title} />}
      title={title}
      subtitle={entry.label === title ? undefined : entry.label}
      isTruncated
      trailing={
        entry.kind !== "ok" && (
          <Badge tone="warning" label={t(`authenticator.transfer.reason.${entry.kind}`)} />
        )
      }
    />
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
})
