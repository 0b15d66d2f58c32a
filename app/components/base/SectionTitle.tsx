import { StyleSheet } from "react-native"
import type { ReactElement } from "react"

import { spacing } from "@app/theme/tokens"

import { Text } from "./Text"

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text preset="caption" weight="semibold" role="heading" style={styles.title}>
      {title}
    </Text>
  )
}

const styles = StyleSheet.create({ title: { paddingHorizontal: spacing.xs } })
