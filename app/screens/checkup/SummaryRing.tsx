import { StyleSheet, View } from "react-native"
import type { ReactElement } from "react"
import Svg, { Circle } from "react-native-svg"

import { Text } from "@app/components/base/Text"
import { t } from "@app/i18n/translate"
import { useTheme } from "@app/theme/useTheme"
import type { AuditReport } from "@core/passwords/auditPasswords"

export const CATEGORY_COLORS = {
  healthy: "primary",
  reused: "countdownWarning",
  weak: "danger",
} as const

const SIZE = 108
const STROKE_WIDTH = 11
const RADIUS = (SIZE - STROKE_WIDTH) / 2
const CIRCUMFERENCE = 2 * Math.PI * RADIUS
const GAP_LENGTH = 2.5

/** The shares of healthy, reused and weak passwords. One that is both counts as weak. */
export function SummaryRing({ report }: { report: AuditReport }): ReactElement {
  const { colors } = useTheme()
  const { loginCount, problemCount, weakLogins } = report
  const healthyCount = loginCount - problemCount
  const weakStart = loginCount - weakLogins.length
  const arcs = [
    { color: CATEGORY_COLORS.healthy, start: 0, end: healthyCount },
    { color: CATEGORY_COLORS.reused, start: healthyCount, end: weakStart },
    { color: CATEGORY_COLORS.weak, start: weakStart, end: loginCount },
  ].filter(({ start, end }) => end > start)
  const unitLength = CIRCUMFERENCE / loginCount
  const gapLength = arcs.length > 1 ? GAP_LENGTH : 0
  // Rounded down, so that 100% means no problem at all.
  const percentage = Math.floor((100 * healthyCount) / loginCount)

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
