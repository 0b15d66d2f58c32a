import { type ReactElement, useMemo } from "react"
import { StyleSheet, View } from "react-native"
import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { spacing } from "@app/theme/tokens"

import { CardSegment } from "./CardSegment"
import { SectionTitle } from "./SectionTitle"

export interface CardListSection<Item> {
  title: string
  items: readonly Item[]
}

interface CardListProps<Item> {
  /** A section without items is left out. */
  sections: readonly CardListSection<Item>[]
  renderItem: (item: Item) => ReactElement
  /** Scrolls with the list. */
  header: ReactElement
  emptyState?: ReactElement
}

/** A virtualised list that draws each section as a titled `Card`. */
export function CardList<Item extends object>(props: CardListProps<Item>): ReactElement {
  const { sections, renderItem, header, emptyState } = props
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg
  const rows = useMemo(
    () => sections.flatMap(({ title, items }) => (items.length > 0 ? [title, ...items] : [])),
    [sections]
  )

  function renderRow({ item: row, index }: ListRenderItemInfo<Item | string>): ReactElement {
    if (typeof row === "string") {
      return (
        <View style={styles.sectionTitle}>
          <SectionTitle title={row} />
        </View>
      )
    }
    return (
      <CardSegment
        isFirst={typeof rows[index - 1] !== "object"}
        isLast={typeof rows[index + 1] !== "object"}
      >
        {renderItem(row)}
      </CardSegment>
    )
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
      getItemType={(row) => typeof row}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: spacing.lg, paddingTop: spacing.xs, paddingBottom }}
    />
  )
}

const styles = StyleSheet.create({
  emptyState: { paddingTop: spacing.lg },
  sectionTitle: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
})
