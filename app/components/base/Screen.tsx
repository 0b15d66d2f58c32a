import { type ReactElement, type ReactNode, useState } from "react"
import { View } from "react-native"
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { createStyles } from "@app/theme/createStyles"
import { spacing } from "@app/theme/tokens"

import { ScreenTitle } from "./ScreenTitle"

interface ScreenProps {
  /** `fixed` is for a virtualised list, which must not be nested in a scroll view. */
  preset?: "scroll" | "fixed"
  header?: ReactNode
  /** A large title above the content. */
  title?: string
  /** An explanation below `title`. */
  message?: string
  /** The screen's actions. They stay at the bottom, above the keyboard. */
  footer?: ReactNode
  children: ReactNode
}

/** A page that keeps clear of the system bars and the keyboard. */
export function Screen(props: ScreenProps): ReactElement {
  const { preset = "scroll", header, title, message, footer, children } = props
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  const content = (
    <>
      {title !== undefined && <ScreenTitle title={title} message={message} />}
      {children}
    </>
  )

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {preset === "fixed" ? (
        content
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            !footer && { paddingBottom: insets.bottom + spacing.xl },
          ]}
        >
          {content}
        </KeyboardAwareScrollView>
      )}
      {!!footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { marginBottom: insets.bottom }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
}))
