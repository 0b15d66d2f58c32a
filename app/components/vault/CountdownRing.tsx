import { StyleSheet, View } from "react-native"
import type { ReactElement } from "react"
import Animated, { useAnimatedProps, withTiming } from "react-native-reanimated"
import Svg, { Circle } from "react-native-svg"

import { Text } from "@app/components/base/Text"
import { t } from "@app/i18n/translate"
import { MOTION_DURATION_MS } from "@app/theme/tokens"
import { useTheme } from "@app/theme/useTheme"

export const WARNING_SECONDS = 5

const STROKE_WIDTH = 2.5
const AnimatedCircle = Animated.createAnimatedComponent(Circle)

interface CountdownRingProps {
  remainingSeconds: number
  totalSeconds: number
  size?: number
}

export function CountdownRing({
  remainingSeconds,
  totalSeconds,
  size = 28,
}: CountdownRingProps): ReactElement {
  const { colors } = useTheme()
  const radius = (size - STROKE_WIDTH) / 2
  const circumference = 2 * Math.PI * radius
  const elapsedLength = circumference * (1 - remainingSeconds / totalSeconds)
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(elapsedLength, { duration: MOTION_DURATION_MS }),
  }))
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: "none", strokeWidth: STROKE_WIDTH }

  return (
    <View
      accessible
      role="timer"
      aria-label={t("common.secondsLeft", { count: remainingSeconds })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.separator} />
          <AnimatedCircle
            {...circle}
            animatedProps={arcProps}
            stroke={remainingSeconds <= WARNING_SECONDS ? colors.countdownWarning : colors.primary}
            strokeDasharray={circumference}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Text
        preset="caption"
        weight="semibold"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38 }}
      >
        {remainingSeconds}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  arc: { position: "absolute", transform: [{ rotate: "-90deg" }] },
})
