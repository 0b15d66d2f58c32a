import { View } from "react-native"
import type { ReactElement } from "react"

import { Badge } from "@app/components/base/Badge"
import { Text } from "@app/components/base/Text"
import { usePasswordStrength } from "@app/hooks/usePasswordStrength"
import { t } from "@app/i18n/translate"
import { createStyles } from "@app/theme/createStyles"
import { radii, spacing } from "@app/theme/tokens"
import { useTheme } from "@app/theme/useTheme"

const LEVELS = {
  veryWeak: { tone: "danger", segmentCount: 1 },
  weak: { tone: "warning", segmentCount: 2 },
  good: { tone: "primary", segmentCount: 3 },
  strong: { tone: "primary", segmentCount: 4 },
} as const

export function StrengthBadge({ password }: { password: string }): ReactElement | null {
  const strength = usePasswordStrength(password)
  return strength && <Badge label={t(`common.strength.${strength}`)} tone={LEVELS[strength].tone} />
}

export function StrengthMeter({ password }: { password: string }): ReactElement | null {
  const styles = useStyles()
  const { colors } = useTheme()
  const strength = usePasswordStrength(password)
  if (!strength) return null

  const { tone, segmentCount } = LEVELS[strength]
  return (
    <View style={styles.meter}>
      {[0, 1, 2, 3].map((index) => (
        <View
          key={index}
          style={[styles.segment, index < segmentCount && { backgroundColor: colors[tone] }]}
        />
      ))}
      <Text preset="caption" color={tone} aria-live="polite" style={styles.label}>
        {t(`common.strength.${strength}`)}
      </Text>
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  meter: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.separator },
  label: { marginLeft: spacing.sm },
}))
