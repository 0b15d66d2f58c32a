import { StyleSheet, View } from "react-native"
import type { ReactElement } from "react"
import Svg, { Circle } from "react-native-svg"

import { Text } from "@app/components/base/Text"
import { t } from "@app/i18n/translate"
import { useTheme } from "@app/theme/useTheme"

export const CATEGORY_COLORS = {
  healthy: "primary",
  reused: "countdownWarning",
  weak: "danger",
} as const

type CategoryCounts = Record<keyof typeof CATEGORY_COLORS, number>

const SIZE = 108
const STROKE_WIDTH = 11
const RADIUS = (SIZE - STROKE_WIDTH) / 2
const CIRCUMFERENCE = 2 * Math.PI * RADIUS
const GAP_LENGTH = 2.5

/** The shares of healthy, reused and weak passwords. */
export function SummaryRing({ counts }: { counts: CategoryCounts }): ReactElement {
  const { colors } = useTheme()
  const weakStart = counts.healthy + counts.reused
  const loginCount = weakStart + counts.weak
  const arcs = [
    { color: CATEGORY_COLORS.healthy, start: 0, end: counts.healthy },
    { color: CATEGORY_COLORS.reused, start: counts.healthy, end: weakStart },
    { color: CATEGORY_COLORS.weak, start: weakStart, end: loginCount },
  ].filter(({ start, end }) => end > start)
  const unitLength = CIRCUMFERENCE / loginCount
  const gapLength = arcs.length > 1 ? GAP_LENGTH : 0
  // Rounded down, so that 100% means no problem at all.
  const percentage = Math.floor((100 * counts.healthy) / loginCount)

  return (
    <View accessible role="img" aria-label={t("checkup.score", { percentage })} style={styles.ring}>
      <View style={styles.arcs}>
        <Svg width={SIZE} height={SIZE}>
          {arcs.map(({ color, start, end }) => (
            <Circle
              key={color}
              cx={SIZE / 2}
              cy={SIZE / 2}
              r={RADIUS}
              fill="none"
              stroke={colors[color]}
              strokeWidth={STROKE_WIDTH}
              strokeDasharray={[Math.max(1, (end - start) * unitLength - gapLength), CIRCUMFERENCE]}
              transform={`rotate(${(360 * start) / loginCount - 90} ${SIZE / 2} ${SIZE / 2})`}
            />
          ))}
        </Svg>
      </View>
      <Text preset="heading" allowFontScaling={false}>
        {t("checkup.percentage", { percentage })}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  arcs: { position: "absolute" },
})
