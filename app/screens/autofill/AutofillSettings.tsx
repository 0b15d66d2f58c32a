import EyeOff from "lucide-react-native/icons/eye-off"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Card } from "@app/components/base/Card"
import { IconTile } from "@app/components/base/IconTile"
import { SwitchRow } from "@app/components/base/SwitchRow"
import { useVaultUpdate } from "@app/hooks/useVaultUpdate"
import { t } from "@app/i18n/translate"
import { useVaultStore } from "@app/stores/storeContexts"
import { updateSettings } from "@core/vault/operations"

import { AppList } from "./AppList"
import { SystemSwitchRow } from "./SystemSwitchRow"
import { useAutofillStatus } from "./useAutofillStatus"

export const AutofillSettings = observer(function AutofillSettings(): ReactElement {
  const { settings, trustedBrowsers } = useVaultStore().vault
  const updateVault = useVaultUpdate()
  const switches = useAutofillStatus()

  function removeBrowser(packageName: string): void {
    updateVault((vault) => ({
      ...vault,
      trustedBrowsers: vault.trustedBrowsers.filter((app) => app.packageName !== packageName),
    }))
  }

  return (
    <>
      <Card title={t("autofill.title")} hasTiles>
        {switches?.map((systemSwitch) => (
          <SystemSwitchRow key={systemSwitch.setting} {...systemSwitch} />
        ))}
        <SwitchRow
          leading={<IconTile icon={EyeOff} tone="warning" />}
          title={t("autofill.hideNames.title")}
          subtitle={t("autofill.hideNames.message")}
          isOn={settings.hidesAccountNames}
          onChange={(hidesAccountNames) =>
            updateVault((vault) => updateSettings(vault, { hidesAccountNames }))
          }
        />
      </Card>
      <AppList preset="trustedBrowsers" apps={trustedBrowsers} onRemove={removeBrowser} />
    </>
  )
})
