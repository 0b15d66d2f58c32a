import { ScrollView, StyleSheet, View } from "react-native"
import Archive from "lucide-react-native/icons/archive"
import Dices from "lucide-react-native/icons/dices"
import HeartPulse from "lucide-react-native/icons/heart-pulse"
import Link from "lucide-react-native/icons/link"
import Lock from "lucide-react-native/icons/lock"
import ScanLine from "lucide-react-native/icons/scan-line"
import Settings from "lucide-react-native/icons/settings"
import Vault from "lucide-react-native/icons/vault"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Badge } from "@app/components/base/Badge"
import { Button } from "@app/components/base/Button"
import { ListRow } from "@app/components/base/ListRow"
import { Logo } from "@app/components/base/Logo"
import { Separator } from "@app/components/base/Separator"
import { t } from "@app/i18n/translate"
import { useCheckup, useSession, useVaultStore } from "@app/stores/storeContexts"
import { spacing } from "@app/theme/tokens"

import { DrawerEntry } from "./DrawerEntry"
import { useAppNavigation } from "./routes"

type Destination = "Scanner" | "Generator" | "Checkup" | "Backup" | "LinkedAccount" | "Settings"

export const DrawerMenu = observer(function DrawerMenu({
  onClose,
}: {
  onClose: () => void
}): ReactElement {
  const navigation = useAppNavigation()
  const session = useSession()
  const { items } = useVaultStore()
  const problemCount = useCheckup().report?.problemCount ?? 0

  function openScreen(destination: Destination): void {
    onClose()
    navigation.navigate(destination)
  }

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.entries}>
        <ListRow
          leading={<Logo size={44} />}
          title={t("common.appName")}
          subtitle={t("vault.drawer.itemCount", { count: items.length })}
          style={styles.brand}
        />
        <DrawerEntry icon={Vault} label={t("vault.title")} isCurrent onPress={onClose} />
        <DrawerEntry
          icon={ScanLine}
          label={t("vault.drawer.scan")}
          onPress={() => openScreen("Scanner")}
        />
        <DrawerEntry
          icon={Dices}
          label={t("vault.drawer.generator")}
          onPress={() => openScreen("Generator")}
        />
        <DrawerEntry
          icon={HeartPulse}
          label={t("vault.drawer.checkup")}
          badge={problemCount > 0 && <Badge tone="warning" label={String(problemCount)} />}
          onPress={() => openScreen("Checkup")}
        />
        <View style={styles.divider}>
          <Separator />
        </View>
        <DrawerEntry
          icon={Archive}
          label={t("vault.drawer.backup")}
          onPress={() => openScreen("Backup")}
        />
        <DrawerEntry
          icon={Link}
          label={t("vault.drawer.linkedAccount")}
          onPress={() => openScreen("LinkedAccount")}
        />
        <DrawerEntry
          icon={Settings}
          label={t("settings.title")}
          onPress={() => openScreen("Settings")}
        />
      </ScrollView>
      <Button
        preset="secondary"
        icon={Lock}
        label={t("vault.drawer.lock")}
        onPress={() => session.lock()}
        style={styles.lockButton}
      />
    </>
  )
})

const styles = StyleSheet.create({
  entries: { paddingHorizontal: spacing.md },
  brand: { marginVertical: spacing.sm, paddingHorizontal: spacing.md },
  divider: { marginVertical: spacing.sm, marginRight: spacing.lg },
  lockButton: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
})
