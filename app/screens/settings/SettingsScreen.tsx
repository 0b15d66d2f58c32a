import ClipboardX from "lucide-react-native/icons/clipboard-x"
import Info from "lucide-react-native/icons/info"
import LockKeyhole from "lucide-react-native/icons/lock-keyhole"
import Trash from "lucide-react-native/icons/trash"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Card } from "@app/components/base/Card"
import { Header } from "@app/components/base/Header"
import { IconTile } from "@app/components/base/IconTile"
import { ListRow } from "@app/components/base/ListRow"
import { Screen } from "@app/components/base/Screen"
import { useDisclosure } from "@app/hooks/useDisclosure"
import { useVaultUpdate } from "@app/hooks/useVaultUpdate"
import { t } from "@app/i18n/translate"
import type { ScreenProps } from "@app/navigators/routes"
import { AutofillSettings } from "@app/screens/autofill/AutofillSettings"
import { ResetSheet } from "@app/screens/lock/ResetSheet"
import { useVaultStore } from "@app/stores/storeContexts"
import { AUTO_LOCK_OPTIONS, type Settings } from "@core/vault/model"
import { updateSettings } from "@core/vault/operations"

import { DurationSetting } from "./DurationSetting"

const CLIPBOARD_CLEAR_OPTIONS = [10, 30, 60, 120]

export const SettingsScreen = observer(function SettingsScreen({
  navigation,
}: ScreenProps<"Settings">): ReactElement {
  const { settings } = useVaultStore()
  const updateVault = useVaultUpdate()
  const resetSheet = useDisclosure()

  function saveSettings(changes: Partial<Settings>): void {
    updateVault((vault) => updateSettings(vault, changes))
  }

  return (
    <Screen header={<Header />} title={t("settings.title")}>
      <Card title={t("settings.security")} hasTiles>
        <DurationSetting
          icon={LockKeyhole}
          title={t("settings.autoLock")}
          message={t("settings.autoLockMessage")}
          options={AUTO_LOCK_OPTIONS}
          seconds={settings.autoLockSeconds}
          onChange={(autoLockSeconds) => saveSettings({ autoLockSeconds })}
        />
        <DurationSetting
          icon={ClipboardX}
          title={t("settings.clipboard")}
          message={t("settings.clipboardMessage")}
          options={CLIPBOARD_CLEAR_OPTIONS}
          seconds={settings.clipboardClearSeconds}
          onChange={(clipboardClearSeconds) => saveSettings({ clipboardClearSeconds })}
        />
      </Card>
      <AutofillSettings />
      <Card title={t("settings.general")} hasTiles>
        <ListRow
          leading={<IconTile icon={Info} tone="info" />}
          title={t("settings.about.title")}
          onPress={() => navigation.navigate("About")}
        />
        <ListRow
          leading={<IconTile icon={Trash} tone="danger" />}
          title={t("lock.reset.action")}
          titleColor="danger"
          trailing={null}
          onPress={resetSheet.open}
        />
      </Card>
      <ResetSheet isOpen={resetSheet.isOpen} onClose={resetSheet.close} />
    </Screen>
  )
})
