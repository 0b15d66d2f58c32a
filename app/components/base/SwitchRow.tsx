import { View } from "react-native"
import type { ReactElement } from "react"
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated"

import { createStyles } from "@app/theme/createStyles"
import { MOTION_DURATION_MS, radii } from "@app/theme/tokens"

import { ListRow, type ListRowProps } from "./ListRow"

const THUMB_TRAVEL = 20

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "leading" | "disabled"> {
  isOn: boolean
  onChange: (isOn: boolean) => void
}

/** A row that is one switch, to the touch and to a screen reader. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles()
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }))
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  )
}

const useStyles = createStyles(({ colors }) => ({
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: colors.outline },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.onPrimary },
}))
