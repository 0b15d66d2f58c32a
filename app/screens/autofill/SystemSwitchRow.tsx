import { StyleSheet, View } from "react-native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import Globe from "lucide-react-native/icons/globe"
import KeyRound from "lucide-react-native/icons/key-round"
import TextCursorInput from "lucide-react-native/icons/text-cursor-input"
import type { ReactElement } from "react"

import { Badge } from "@app/components/base/Badge"
import { Icon } from "@app/components/base/Icon"
import { IconTile } from "@app/components/base/IconTile"
import { ListRow } from "@app/components/base/ListRow"
import { t } from "@app/i18n/translate"
import { spacing } from "@app/theme/tokens"

import type { SystemSwitch } from "./useAutofillStatus"

const TILES = {
  autofill: { icon: TextCursorInput, tone: "primary" },
  credentialProvider: { icon: KeyRound, tone: "passkey" },
  chrome: { icon: Globe, tone: "info" },
} as const

export function SystemSwitchRow({
  setting,
  isEnabled,
  openSettings,
  subtitle,
}: SystemSwitch & { subtitle?: string }): ReactElement {
  return (
    <ListRow
      leading={<IconTile {...TILES[setting]} />}
      title={t(`autofill.status.${setting}`)}
      subtitle={subtitle}
      trailing={
        <View style={styles.trailing}>
          <Badge
            label={t(isEnabled ? "autofill.on" : "autofill.off")}
            tone={isEnabled ? "primary" : "warning"}
          />
          <Icon icon={ChevronRight} color="textSecondary" size={18} />
        </View>
      }
      onPress={openSettings}
    />
  )
}

const styles = StyleSheet.create({
  trailing: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
})
