import { StyleSheet, View } from "react-native"
import type { ReactElement, ReactNode } from "react"

import { minHeights, spacing } from "@app/theme/tokens"

import { Text } from "./Text"

interface ValueRowProps {
  label: string
  value: string | ReactElement
  /** Badges and buttons at the end of the row. */
  children?: ReactNode
}

/** A labelled value in a card. The value wraps and is never truncated. */
export function ValueRow({ label, value, children }: ValueRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text preset="caption">{label}</Text>
        {typeof value === "string" ? <Text>{value}</Text> : value}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: minHeights.row,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  text: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md, paddingRight: spacing.md },
})
