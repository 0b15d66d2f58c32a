import { StyleSheet, View } from "react-native"
import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list"
import type { ReactElement, Ref } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { spacing } from "@app/theme/tokens"

import { CardSegment } from "./CardSegment"
import { SectionTitle } from "./SectionTitle"

interface FlatCardListProps<Item, Title> {
  /** Each title starts a new card. */
  rows: readonly (Item | Title)[]
  renderItem: (item: Item) => ReactElement
  formatTitle?: (title: Title) => string
  getKey?: (row: Item | Title) => string
  /** Scrolls with the list. */
  header?: ReactElement
  /** The height of a control that floats over the end of the list. */
  bottomOffset?: number
  ref?: Ref<FlashListRef<Item | Title>>
}

/** A virtualised list that draws each run of items as a `Card`. */
export function FlatCardList<Item extends object, Title extends string = string>(
  props: FlatCardListProps<Item, Title>
): ReactElement {
  const { rows, renderItem, formatTitle, getKey, header, bottomOffset = 0, ref } = props
  const paddingBottom = useSafeAreaInsets().bottom + bottomOffset + spacing.lg

  function renderRow({ item: row, index }: ListRenderItemInfo<Item | Title>): ReactElement {
    if (typeof row === "string") {
      return (
        <View style={styles.sectionTitle}>
          <SectionTitle title={formatTitle?.(row) ?? row} />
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
      ref={ref}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
      keyExtractor={getKey}
      getItemType={(row) => typeof row}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  )
}

const styles = StyleSheet.create({
  sectionTitle: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
})
