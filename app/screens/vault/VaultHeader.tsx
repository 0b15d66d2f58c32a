import { StyleSheet, View } from "react-native"
import Lock from "lucide-react-native/icons/lock"
import Menu from "lucide-react-native/icons/menu"
import ScanLine from "lucide-react-native/icons/scan-line"
import type { ReactElement } from "react"

import { IconButton } from "@app/components/base/IconButton"
import { Text } from "@app/components/base/Text"
import { t } from "@app/i18n/translate"
import { useAppNavigation } from "@app/navigators/routes"
import { useSession } from "@app/stores/storeContexts"
import { spacing } from "@app/theme/tokens"

export function VaultHeader({ onOpenMenu }: { onOpenMenu: () => void }): ReactElement {
  const navigation = useAppNavigation()
  const session = useSession()
  return (
    <View style={styles.header}>
      <IconButton icon={Menu} label={t("vault.openMenu")} onPress={onOpenMenu} />
      <Text preset="heading" role="heading" style={styles.title}>
        {t("vault.title")}
      </Text>
      <IconButton
        icon={ScanLine}
        label={t("scanner.open")}
        onPress={() => navigation.navigate("Scanner")}
      />
      <IconButton icon={Lock} label={t("vault.lock")} onPress={() => session.lock()} />
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 56,
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1, marginLeft: spacing.xxs },
})
