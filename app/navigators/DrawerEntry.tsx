import type { LucideIcon } from "lucide-react-native"
import type { ReactElement, ReactNode } from "react"

import { Icon } from "@app/components/base/Icon"
import { Text } from "@app/components/base/Text"
import { Touchable } from "@app/components/base/Touchable"
import { createStyles } from "@app/theme/createStyles"
import { minHeights, radii } from "@app/theme/tokens"

interface DrawerEntryProps {
  icon: LucideIcon
  label: string
  isCurrent?: boolean
  badge?: ReactNode
  onPress: () => void
}

export function DrawerEntry(props: DrawerEntryProps): ReactElement {
  const { icon, label, isCurrent = false, badge, onPress } = props
  const styles = useStyles()
  return (
    <Touchable onPress={() => onPress()} style={[styles.entry, isCurrent && styles.current]}>
      <Icon icon={icon} color={isCurrent ? "primary" : "textSecondary"} />
      <Text
        weight={isCurrent ? "semibold" : "medium"}
        color={isCurrent ? "primary" : "text"}
        style={styles.label}
      >
        {label}
      </Text>
      {badge}
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  entry: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    minHeight: minHeights.control,
    paddingHorizontal: 14,
    borderRadius: radii.control,
  },
  current: { backgroundColor: colors.primaryContainer },
  label: { flex: 1 },
}))
