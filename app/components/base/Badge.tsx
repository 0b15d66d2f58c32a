import { StyleSheet, View } from "react-native"
import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"

import { radii, spacing, type Tone } from "@app/theme/tokens"
import { useTheme } from "@app/theme/useTheme"

import { Icon } from "./Icon"
import { Text } from "./Text"

interface BadgeProps {
  label: string
  tone: Tone
  icon?: LucideIcon
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const { colors } = useTheme()
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Container`] }]}>
      {icon && <Icon icon={icon} color={tone} size={13} />}
      <Text preset="caption" weight="semibold" color={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
  },
})
