import { StyleSheet, View } from "react-native"
import { useNavigation, usePreventRemove } from "@react-navigation/native"
import ArrowLeft from "lucide-react-native/icons/arrow-left"
import X from "lucide-react-native/icons/x"
import type { ReactElement, ReactNode } from "react"

import { t } from "@app/i18n/translate"
import { spacing } from "@app/theme/tokens"

import { IconButton } from "./IconButton"
import { Text } from "./Text"

interface HeaderProps {
  title?: string
  /** `close` marks a task that the user finishes or abandons. */
  preset?: "back" | "close"
  /** Replaces leaving the screen by this button, by Android back and by a swipe back. */
  onLeave?: () => void
  /** Actions at the end of the header. */
  children?: ReactNode
}

export function Header({ title, preset = "back", onLeave, children }: HeaderProps): ReactElement {
  const navigation = useNavigation()

  usePreventRemove(onLeave !== undefined, ({ data: { action } }) => {
    if (action.type === "GO_BACK" || action.type === "POP") onLeave?.()
    else navigation.dispatch(action)
  })

  return (
    <View style={styles.header}>
      <IconButton
        icon={preset === "back" ? ArrowLeft : X}
        label={t(`common.${preset}`)}
        onPress={onLeave ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <Text preset="subheading" role="heading" numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 56,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
  },
  title: { flex: 1 },
})
