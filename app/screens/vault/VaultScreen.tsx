import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { observer } from "mobx-react-lite"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { SearchField } from "@app/components/base/SearchField"
import { useDisclosure } from "@app/hooks/useDisclosure"
import { t } from "@app/i18n/translate"
import { Drawer } from "@app/navigators/Drawer"
import { useVaultStore } from "@app/stores/storeContexts"
import { createStyles } from "@app/theme/createStyles"
import { spacing } from "@app/theme/tokens"
import type { ItemFilter } from "@core/vault/search/filterItems"

import { AddButton } from "./AddButton"
import { AddSheet } from "./AddSheet"
import { EmptyVault } from "./EmptyVault"
import { FilterChips } from "./FilterChips"
import { VaultHeader } from "./VaultHeader"
import { VaultList } from "./VaultList"

export const VaultScreen = observer(function VaultScreen(): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const itemCount = useVaultStore().items.length
  const drawer = useDisclosure()
  const addSheet = useDisclosure()
  const [query, setQuery] = useState("")
  const [filter, setFilter] = useState<ItemFilter>("all")

  function showAllItems(): void {
    setQuery("")
    setFilter("all")
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <VaultHeader onOpenMenu={drawer.open} />
      {itemCount === 0 ? (
        <EmptyVault onAdd={addSheet.open} />
      ) : (
        <>
          <View style={styles.search}>
            <SearchField
              value={query}
              onChangeText={setQuery}
              placeholder={t("vault.searchPlaceholder", { count: itemCount })}
            />
          </View>
          <FilterChips filter={filter} onChange={setFilter} />
          <VaultList query={query} filter={filter} onShowAll={showAllItems} />
          <AddButton onPress={addSheet.open} />
        </>
      )}
      <AddSheet isOpen={addSheet.isOpen} onClose={addSheet.close} onChoose={showAllItems} />
      <Drawer isOpen={drawer.isOpen} onClose={drawer.close} />
    </View>
  )
})

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  search: { paddingHorizontal: spacing.lg },
}))
