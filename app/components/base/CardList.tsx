import { type ReactElement, useMemo } from "react"
import { StyleSheet, View } from "react-native"

import { spacing } from "@app/theme/tokens"

import { FlatCardList } from "./FlatCardList"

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
  const rows = useMemo(
    () => sections.flatMap(({ title, items }) => (items.length > 0 ? [title, ...items] : [])),
    [sections]
  )

  return (
    <FlatCardList<Item>
      rows={rows}
      renderItem={renderItem}
      header={
        <View style={styles.header}>
          {header}
          {rows.length === 0 && <View style={styles.emptyState}>{emptyState}</View>}
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs },
  emptyState: { paddingTop: spacing.lg },
})
