import { View } from "react-native"
import type { ReactElement } from "react"

import { createStyles } from "@app/theme/createStyles"
import { radii } from "@app/theme/tokens"

interface ProgressBarProps {
  label: string
  /** From 0 to 1. */
  progress: number
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const styles = useStyles()
  const percentage = Math.round(progress * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.separator, overflow: "hidden" },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.primary },
}))
