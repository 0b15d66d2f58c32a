import { useWindowDimensions } from "react-native"
import type { ReactElement, ReactNode } from "react"
import { GestureDetector } from "react-native-gesture-handler"
import Animated, { useAnimatedStyle } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Overlay } from "@app/components/base/Overlay"
import { Scrim } from "@app/components/base/Scrim"
import { useSlidingPanel } from "@app/components/base/useSlidingPanel"
import { t } from "@app/i18n/translate"
import { createStyles } from "@app/theme/createStyles"
import { radii, spacing } from "@app/theme/tokens"

import { DrawerMenu } from "./DrawerMenu"

const MAX_WIDTH = 312

export function Drawer({
  isOpen,
  onClose,
}: {
  isOpen: boolean
  onClose: () => void
}): ReactElement {
  return (
    <Overlay label={t("vault.menu")} isOpen={isOpen} onClose={onClose}>
      <Scrim onPress={onClose} />
      <DrawerPanel onClose={onClose}>
        <DrawerMenu onClose={onClose} />
      </DrawerPanel>
    </Overlay>
  )
}

function DrawerPanel(props: { onClose: () => void; children: ReactNode }): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width - spacing.xxxl)
  const { offset, dragGesture } = useSlidingPanel("left", width, props.onClose)
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -offset.get() }] }))
  const layout = { width, paddingTop: insets.top, paddingBottom: insets.bottom }

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View
        onAccessibilityEscape={props.onClose}
        style={[styles.panel, layout, slideStyle]}
      >
        {props.children}
      </Animated.View>
    </GestureDetector>
  )
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    flex: 1,
    borderTopRightRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}))
