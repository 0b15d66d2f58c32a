import { type ReactElement, useEffect, useMemo, useRef } from "react"
import { StyleSheet, View } from "react-native"
import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list"
import { observer } from "mobx-react-lite"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { CardSegment } from "@app/components/base/CardSegment"
import { SectionTitle } from "@app/components/base/SectionTitle"
import { t } from "@app/i18n/translate"
import { AutofillReminder } from "@app/screens/autofill/AutofillReminder"
import { BackupReminder } from "@app/screens/backup/BackupReminder"
import { useVaultStore } from "@app/stores/storeContexts"
import { spacing } from "@app/theme/tokens"
import type { ItemFilter } from "@core/vault/search/filterItems"

import { ADD_BUTTON_SIZE } from "./AddButton"
import { buildListRows, type VaultListRow } from "./buildListRows"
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
  const paddingBottom = useSafeAreaInsets().bottom + ADD_BUTTON_SIZE + spacing.xxl
  const listRef = useRef<FlashListRef<VaultListRow>>(null)

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [query, filter])

  function renderRow({ item: row, index }: ListRenderItemInfo<VaultListRow>): ReactElement {
    if (typeof row === "string") {
      return (
        <View style={styles.sectionTitle}>
          <SectionTitle title={t(`vault.section.${row}`)} />
        </View>
      )
    }
    return (
      <CardSegment
        isFirst={typeof rows[index - 1] !== "object"}
        isLast={typeof rows[index + 1] !== "object"}
      >
        <ItemRow item={row} hasPasskey={passkeysByLoginId.has(row.id)} />
      </CardSegment>
    )
  }

  if (rows.length === 0) return <NoResults {...props} />
  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={query === "" && filter === "all" ? Reminder : null}
      keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
      getItemType={(row) => typeof row}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  )
})

/** At most one card, so that the items stay in view. */
function Reminder(): ReactElement {
  return <BackupReminder fallback={<AutofillReminder />} />
}

const styles = StyleSheet.create({
  sectionTitle: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
})
