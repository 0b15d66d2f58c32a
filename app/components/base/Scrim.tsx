import { StyleSheet, View } from "react-native"
import type { ReactElement } from "react"

import { useTheme } from "@app/theme/useTheme"

/** Dims what is behind a panel. Screen readers close the panel with their own back gesture. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  const { colors } = useTheme()
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  )
}
