import { View } from "react-native"
import type { ReactElement, ReactNode } from "react"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { createStyles } from "@app/theme/createStyles"
import { spacing } from "@app/theme/tokens"

interface ListScreenProps {
  header: ReactNode
  /** The screen's actions. They stay at the bottom, above the keyboard. */
  footer?: ReactNode
  children: ReactNode
}

/** A `Screen` for a virtualised list, which must not be nested in a scroll view. */
export function ListScreen({ header, footer, children }: ListScreenProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {header}
      {children}
      {!!footer && <View style={[styles.footer, { marginBottom: insets.bottom }]}>{footer}</View>}
    </KeyboardAvoidingView>
  )
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}))
