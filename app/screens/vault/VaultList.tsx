import { type ReactElement, useEffect, useMemo, useRef } from "react"
import type { FlashListRef } from "@shopify/flash-list"
import { observer } from "mobx-react-lite"

import { FlatCardList } from "@app/components/base/FlatCardList"
import { useIsShortWindow } from "@app/hooks/useIsShortWindow"
import { t } from "@app/i18n/translate"
import { AutofillReminder } from "@app/screens/autofill/AutofillReminder"
import { BackupReminder } from "@app/screens/backup/BackupReminder"
import { useVaultStore } from "@app/stores/storeContexts"
import { spacing } from "@app/theme/tokens"
import type { VaultItem } from "@core/vault/model"
import type { ItemFilter } from "@core/vault/search/filterItems"

import { ADD_BUTTON_SIZE } from "./AddButton"
import { buildListRows, type SectionName, type VaultListRow } from "./buildListRows"
import { ItemRow } from "./ItemRow"
import { NoResults } from "./NoResults"

interface VaultListProps {
  query: string
  filter: ItemFilter
  onShowAll: () => void
}

export const VaultList = observer(function VaultList(props: VaultListProps): ReactElement {
  const { query, filter } = props
  const { searchIndex, passkeysByLoginId } = useVaultStore()
  const rows = useMemo(
    () => buildListRows(searchIndex, query, filter),
    [searchIndex, query, filter]
  )
  const listRef = useRef<FlashListRef<VaultListRow>>(null)

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [query, filter])

  if (rows.length === 0) return <NoResults {...props} />
  return (
    <FlatCardList<VaultItem, SectionName>
      ref={listRef}
      rows={rows}
      renderItem={(item) => <ItemRow item={item} hasPasskey={passkeysByLoginId.has(item.id)} />}
      formatTitle={(name) => t(`vault.section.${name}`)}
      getKey={(row) => (typeof row === "string" ? row : row.id)}
      header={query === "" && filter === "all" ? <Reminders /> : undefined}
      bottomOffset={ADD_BUTTON_SIZE + spacing.lg}
    />
  )
})

function Reminders(): ReactElement {
  // At most one card on a small phone, so that the items stay in view.
  if (useIsShortWindow()) return <BackupReminder fallback={<AutofillReminder />} />
  return (
    <>
      <BackupReminder fallback={null} />
      <AutofillReminder />
    </>
  )
}
