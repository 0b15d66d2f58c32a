import { ScrollView, useWindowDimensions, View } from "react-native"
import X from "lucide-react-native/icons/x"
import type { ReactElement, ReactNode } from "react"
import { GestureDetector } from "react-native-gesture-handler"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import Animated, { useAnimatedStyle } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { t } from "@app/i18n/translate"
import { createStyles } from "@app/theme/createStyles"
import { radii, spacing } from "@app/theme/tokens"

import { IconButton } from "./IconButton"
import { Scrim } from "./Scrim"
import { useSlidingPanel } from "./useSlidingPanel"

export interface SheetPanelProps {
  /** Shown beside the close button. */
  header: ReactNode
  /** Actions that stay visible while the content scrolls. */
  footer?: ReactNode
  /** Keeps the panel still while its content changes size, as search results do. */
  isFullHeight?: boolean
  onClose: () => void
  children?: ReactNode
}

/** A bottom panel over a scrim that fills its parent. Screens use it through `Sheet`. */
export function SheetPanel({
  header,
  footer,
  isFullHeight = false,
  onClose,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { offset, dragGesture } = useSlidingPanel("bottom", useWindowDimensions().height, onClose)
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + spacing.md }]}
    >
      <Scrim onPress={onClose} />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          { paddingBottom: insets.bottom, flexGrow: isFullHeight ? 1 : 0 },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <View style={styles.headerContent}>{header}</View>
              <IconButton
                icon={X}
                label={t("common.close")}
                color="textSecondary"
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !!footer && styles.contentBeforeFooter]}
        >
          {children}
        </ScrollView>
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  )
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: "flex-end", overflow: "hidden" },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.separator}`,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  header: { flexDirection: "row", alignItems: "center", paddingLeft: 20, paddingRight: spacing.xs },
  headerContent: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  contentBeforeFooter: { paddingBottom: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}))
