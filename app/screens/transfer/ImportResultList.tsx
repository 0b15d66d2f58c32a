import { type ReactElement, type ReactNode, useMemo } from "react"
import { StyleSheet, View } from "react-native"

import { CardList, type CardListSection } from "@app/components/base/CardList"
import { t } from "@app/i18n/translate"
import { spacing } from "@app/theme/tokens"
import type { ImportPlan } from "@core/importers/planImport"

import { ImportResultRow, type ListedResult } from "./ImportResultRow"

interface ImportResultListProps {
  plan: ImportPlan
  isImported: boolean
  /** Scrolls with the list, above its first row. */
  children: ReactNode
}

export function ImportResultList({
  plan,
  isImported,
  children,
}: ImportResultListProps): ReactElement {
  const sections = useMemo(() => buildSections(plan, isImported), [plan, isImported])
  return (
    <CardList
      sections={sections}
      header={<View style={styles.header}>{children}</View>}
      renderItem={(result) => <ImportResultRow result={result} isImported={isImported} />}
    />
  )
}

/** What needs the user's attention comes first. */
function buildSections(plan: ImportPlan, isImported: boolean): CardListSection<ListedResult>[] {
  const sections = [
    ["warnings", plan.newItems.filter(({ warnings }) => warnings.length > 0)],
    ["skipped", plan.skippedEntries],
    [
      isImported ? "imported" : "new",
      plan.newItems.filter(({ warnings }) => warnings.length === 0),
    ],
    ["duplicates", plan.duplicates],
  ] as const
  return sections.map(([name, items]) => ({
    title: t(`transfer.section.${name}`, { total: items.length }),
    items,
  }))
}

const styles = StyleSheet.create({ header: { gap: spacing.lg, paddingTop: spacing.xs } })
