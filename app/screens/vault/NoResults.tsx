import { ScrollView, StyleSheet } from "react-native"
import Globe from "lucide-react-native/icons/globe"
import KeyRound from "lucide-react-native/icons/key-round"
import SearchX from "lucide-react-native/icons/search-x"
import StickyNote from "lucide-react-native/icons/sticky-note"
import Timer from "lucide-react-native/icons/timer"
import type { ReactElement } from "react"

import { Button } from "@app/components/base/Button"
import { StateView } from "@app/components/base/StateView"
import { t } from "@app/i18n/translate"
import { spacing } from "@app/theme/tokens"
import type { ItemFilter } from "@core/vault/search/filterItems"

import { ADD_BUTTON_SIZE } from "./AddButton"

const FILTER_ILLUSTRATIONS = {
  logins: { icon: Globe, tone: "primary" },
  passkeys: { icon: KeyRound, tone: "passkey" },
  notes: { icon: StickyNote, tone: "warning" },
  codes: { icon: Timer, tone: "info" },
} as const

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
          {...FILTER_ILLUSTRATIONS[filter]}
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
