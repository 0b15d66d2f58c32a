import { ScrollView, StyleSheet } from "react-native"
import SearchX from "lucide-react-native/icons/search-x"
import type { ReactElement } from "react"

import { Button } from "@app/components/base/Button"
import { StateView } from "@app/components/base/StateView"
import { CATEGORY_ICONS } from "@app/components/vault/ItemCountsCard"
import { t } from "@app/i18n/translate"
import { spacing } from "@app/theme/tokens"
import type { ItemFilter } from "@core/vault/search/filterItems"

import { ADD_BUTTON_SIZE } from "./AddButton"

interface NoResultsProps {
  query: string
  filter: ItemFilter
  onShowAll: () => void
}

export function NoResults({ query, filter, onShowAll }: NoResultsProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {query.trim() === "" && filter !== "all" ? (
        <StateView
          {...CATEGORY_ICONS[filter]}
          title={t(`vault.emptyFilter.${filter}.title`)}
          message={t(`vault.emptyFilter.${filter}.message`)}
        />
      ) : (
        <StateView
          icon={SearchX}
          title={t("vault.noResults.title")}
          message={t("vault.noResults.message", { query: query.trim() })}
        >
          <Button preset="text" label={t("vault.noResults.showAll")} onPress={onShowAll} />
        </StateView>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingBottom: ADD_BUTTON_SIZE + spacing.xxxl },
})
