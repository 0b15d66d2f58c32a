import { useEffect } from "react"
import { usePanGesture } from "react-native-gesture-handler"
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

import { MOTION_DURATION_MS } from "@app/theme/tokens"

const ACTIVATION_DISTANCE = 12
/** For the other axis, because Gesture Handler warns about an undefined offset. */
const UNREACHABLE_DISTANCE = 10_000
const DISMISS_DISTANCE = 80

interface SlidingPanel {
  /** How far the panel is from its open position, towards its edge. */
  offset: SharedValue<number>
  dragGesture: ReturnType<typeof usePanGesture>
}

/** Slides a panel in by `travel` points on mount, and lets the user drag it back to its edge. */
export function useSlidingPanel(
  edge: "bottom" | "left",
  travel: number,
  onDismiss: () => void
): SlidingPanel {
  const offset = useSharedValue(travel)

  useEffect(() => {
    offset.set(withTiming(0, { duration: MOTION_DURATION_MS }))
  }, [offset])

  const dragGesture = usePanGesture({
    activeOffsetX: edge === "left" ? -ACTIVATION_DISTANCE : UNREACHABLE_DISTANCE,
    activeOffsetY: edge === "bottom" ? ACTIVATION_DISTANCE : UNREACHABLE_DISTANCE,
    onUpdate: ({ translationX, translationY }) => {
      "worklet"
      offset.set(Math.max(0, edge === "left" ? -translationX : translationY))
    },
    onDeactivate: () => {
      "worklet"
      const isDismissed = offset.get() > DISMISS_DISTANCE
      offset.set(withTiming(isDismissed ? travel : 0, { duration: MOTION_DURATION_MS }))
      if (isDismissed) scheduleOnRN(onDismiss)
    },
  })

  return { offset, dragGesture }
}
