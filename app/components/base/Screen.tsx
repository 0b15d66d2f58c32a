import { ScrollView, View } from "react-native"
import type { ReactElement, ReactNode } from "react"
import { KeyboardAvoidingView, KeyboardAwareScrollView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { createStyles } from "@app/theme/createStyles"
import { spacing } from "@app/theme/tokens"

import { ScreenTitle } from "./ScreenTitle"

interface ScreenProps {
  header?: ReactNode
  /** A large title that scrolls with the content. */
  title?: string
  /** An explanation below `title`. */
  message?: string
  /** The screen's actions. They stay at the bottom, above the keyboard. */
  footer?: ReactNode
  children: ReactNode
}

/** A scrolling page that keeps clear of the system bars and the keyboard. */
export function Screen({ header, title, message, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const screenStyle = [styles.screen, { paddingTop: insets.top }]

  const content = (
    <>
      {title !== undefined && <ScreenTitle title={title} message={message} />}
      {children}
    </>
  )

  if (!footer) {
    return (
      <View style={screenStyle}>
        {header}
        <KeyboardAwareScrollView
          bottomOffset={spacing.xxxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
        >
          {content}
        </KeyboardAwareScrollView>
      </View>
    )
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={screenStyle}
    >
      {header}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {content}
      </ScrollView>
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>{footer}</View>
    </KeyboardAvoidingView>
  )
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}))
