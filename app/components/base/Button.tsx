import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native"
import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"

import { type ColorName, minHeights, radii, spacing } from "@app/theme/tokens"
import { useTheme } from "@app/theme/useTheme"

import { Icon } from "./Icon"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

type Preset = "primary" | "secondary" | "tonal" | "danger" | "text" | "dangerText"

const PRESETS: Record<Preset, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: "onPrimary", background: "primary" },
  secondary: { foreground: "text", background: "surfaceVariant" },
  tonal: { foreground: "primary", background: "primaryContainer" },
  danger: { foreground: "background", background: "danger" },
  text: { foreground: "primary" },
  dangerText: { foreground: "danger" },
}

export interface ButtonProps {
  label: string
  onPress: () => void
  preset?: Preset
  icon?: LucideIcon
  /** The pill shape, for headers and rows. */
  isCompact?: boolean
  isDisabled?: boolean
  isLoading?: boolean
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  onPress,
  preset = "primary",
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme()
  const { foreground, background } = PRESETS[preset]
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      hitSlop={isCompact ? spacing.xs : 0}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon icon={icon} color={foreground} size={20} />}
      <Text weight="semibold" color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: minHeights.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: 40, paddingHorizontal: 18, borderRadius: radii.pill },
  label: { flexShrink: 1 },
})
