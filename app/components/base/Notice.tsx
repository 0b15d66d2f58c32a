import { StyleSheet, View } from "react-native"
import type { LucideIcon } from "lucide-react-native"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import type { ReactElement, ReactNode } from "react"

import { radii, spacing, type Tone } from "@app/theme/tokens"
import { useTheme } from "@app/theme/useTheme"

import { Icon } from "./Icon"
import { Text } from "./Text"

interface NoticeProps {
  tone: Tone
  icon?: LucideIcon
  title?: string
  /** A string, or inline `Text` elements. */
  children: ReactNode
}

export function Notice({ tone, icon = CircleAlert, title, children }: NoticeProps): ReactElement {
  const { colors } = useTheme()
  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <Icon icon={icon} color={tone} size={20} />
      <View style={styles.text}>
        {title !== undefined && (
          <Text weight="semibold" color={tone}>
            {title}
          </Text>
        )}
        <Text preset="secondary" color={tone}>
          {children}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: spacing.md, padding: 14, borderRadius: radii.control },
  text: { flex: 1, gap: spacing.xxs },
})
