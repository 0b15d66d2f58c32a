import { ScrollView } from "react-native"
import type { ReactElement } from "react"

import { Text } from "@app/components/base/Text"
import { Touchable } from "@app/components/base/Touchable"
import { t } from "@app/i18n/translate"
import { createStyles } from "@app/theme/createStyles"
import { radii, spacing } from "@app/theme/tokens"
import { ITEM_FILTERS, type ItemFilter } from "@core/vault/search/filterItems"

interface FilterChipsProps {
  filter: ItemFilter
  onChange: (filter: ItemFilter) => void
}

export function FilterChips({ filter, onChange }: FilterChipsProps): ReactElement {
  const styles = useStyles()
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {ITEM_FILTERS.map((name) => (
        <Touchable
          key={name}
          role="tab"
          aria-selected={name === filter}
          hitSlop={{ top: 6, bottom: 6 }}
          onPress={() => onChange(name)}
          style={[styles.chip, name === filter && styles.selectedChip]}
        >
          <Text preset="secondary" weight="medium" color={name === filter ? "onPrimary" : "text"}>
            {t(`vault.filter.${name}`)}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  )
}

const useStyles = createStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  chip: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 44,
    minHeight: 36,
    paddingHorizontal: 11,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}))
