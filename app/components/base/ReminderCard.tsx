import { StyleSheet, View } from "react-native"
import type { LucideIcon } from "lucide-react-native"
import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"

import { t } from "@app/i18n/translate"
import { spacing, type Tone } from "@app/theme/tokens"

import { Card } from "./Card"
import { IconButton } from "./IconButton"
import { IconTile } from "./IconTile"
import { ListRow } from "./ListRow"

interface ReminderCardProps {
  icon: LucideIcon
  tone?: Tone
  title: string
  message: string
  onPress: () => void
  onDismiss: () => void
}

export function ReminderCard(props: ReminderCardProps): ReactElement {
  const { icon, tone, title, message, onPress, onDismiss } = props
  return (
    <View style={styles.reminder}>
      <Card>
        <View style={styles.content}>
          <ListRow
            leading={<IconTile icon={icon} tone={tone} />}
            title={title}
            subtitle={message}
            trailing={null}
            onPress={onPress}
            style={styles.row}
          />
          <IconButton
            icon={X}
            size={18}
            color="textSecondary"
            label={t("common.dismiss", { name: title })}
            onPress={onDismiss}
          />
        </View>
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  reminder: { marginTop: spacing.sm },
  content: { flexDirection: "row", alignItems: "center" },
  row: { flex: 1, paddingRight: 0 },
})
