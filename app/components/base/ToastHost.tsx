import { View } from "react-native"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import CircleCheck from "lucide-react-native/icons/circle-check"
import type { ReactElement } from "react"
import { KeyboardStickyView } from "react-native-keyboard-controller"
import { useReducedMotion } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, { type ToastConfigParams } from "react-native-toast-message"

import { createStyles } from "@app/theme/createStyles"
import { minHeights, MOTION_DURATION_MS, radii, spacing } from "@app/theme/tokens"

import { Icon } from "./Icon"
import { Text } from "./Text"

/** A toast appears above the floating button or the primary action. */
const ACTION_AREA_HEIGHT = 86

/** Displays the toasts of one React root. */
export function ToastHost(): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const isMotionReduced = useReducedMotion()
  return (
    // The library's own keyboard avoidance works only on iOS.
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.host}>
      <Toast
        position="bottom"
        avoidKeyboard={false}
        animationConfig={{ type: "timing", duration: isMotionReduced ? 0 : MOTION_DURATION_MS }}
        bottomOffset={insets.bottom + ACTION_AREA_HEIGHT}
        swipeable={false}
        config={{ success: renderToast, error: renderToast }}
      />
    </KeyboardStickyView>
  )
}

function renderToast({ isVisible, type, text1 }: ToastConfigParams<unknown>): ReactElement | null {
  return isVisible ? <ToastMessage isError={type === "error"} message={text1} /> : null
}

function ToastMessage({ isError, message }: { isError: boolean; message?: string }): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.toast}>
      <Icon icon={isError ? CircleAlert : CircleCheck} color="background" size={20} />
      <Text color="background" numberOfLines={3} style={styles.message}>
        {message}
      </Text>
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  host: { position: "absolute", inset: 0, pointerEvents: "none" },
  toast: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: minHeights.control,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
  message: { flex: 1, fontSize: 15 },
}))
