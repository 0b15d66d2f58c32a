import { StyleSheet, View } from "react-native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement, ReactNode } from "react"

import { type ColorName, minHeights, spacing } from "@app/theme/tokens"

import { Icon } from "./Icon"
import { Text } from "./Text"
import { Touchable, type TouchableProps } from "./Touchable"

export interface ListRowProps extends Omit<TouchableProps, "children" | "onPress"> {
  title: string
  titleColor?: ColorName
  subtitle?: string
  /** Cuts the title and subtitle to one line each, for text that the user wrote. */
  isTruncated?: boolean
  leading?: ReactNode
  /** Secondary text at the end of the row. */
  value?: string
  /** Defaults to a chevron on a pressable row. Pass null for nothing. */
  trailing?: ReactNode
  onPress?: () => void
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  isTruncated = false,
  leading,
  value,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} color="textSecondary" size={18} />,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const numberOfLines = isTruncated ? 1 : undefined
  const rowStyle = [styles.row, !!leading && styles.rowWithLeading, style]
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text
          weight={leading ? "semibold" : "regular"}
          color={titleColor}
          numberOfLines={numberOfLines}
          style={styles.line}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text preset="secondary" numberOfLines={numberOfLines} style={styles.line}>
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && <Text color="textSecondary">{value}</Text>}
      {trailing}
    </>
  )

  if (!onPress) return <View style={rowStyle}>{content}</View>
  return (
    <Touchable {...touchableProps} onPress={() => onPress()} style={rowStyle}>
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: minHeights.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  rowWithLeading: { minHeight: minHeights.row },
  text: { flex: 1 },
  // Right-to-left text would otherwise be aligned away from its icon.
  line: { textAlign: "left" },
})
