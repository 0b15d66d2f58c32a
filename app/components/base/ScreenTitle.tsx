import { StyleSheet, View } from "react-native"
import type { ReactElement } from "react"

import { spacing } from "@app/theme/tokens"

import { Text } from "./Text"

export function ScreenTitle({ title, message }: { title: string; message?: string }): ReactElement {
  return (
    <View style={styles.title}>
      <Text preset="title" role="heading">
        {title}
      </Text>
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({ title: { gap: spacing.xs, paddingHorizontal: spacing.xs } })
