import { showErrorToast } from "@app/components/base/toasts"
import { useSystemStatus } from "@app/hooks/useSystemStatus"
import { t } from "@app/i18n/translate"
import { AUTOFILL_SETTINGS, type AutofillSetting } from "@app/services/AutofillService"
import { useServices } from "@app/services/ServicesContext"
import { useSession } from "@app/stores/storeContexts"

export interface SystemSwitch {
  setting: AutofillSetting
  isEnabled: boolean
  openSettings: () => void
}

/** Returns the system switches that this phone has, or null until they have been read. */
export function useAutofillStatus(): SystemSwitch[] | null {
  const { autofill } = useServices()
  const { autoLock } = useSession()
  const status = useSystemStatus(autofill.getStatus)
  if (!status) return null

  function openSettings(setting: AutofillSetting): void {
    autoLock
      .runWithSystemUi(() => autofill.openSettings(setting))
      .catch(() => showErrorToast(t("autofill.settingsFailed")))
  }

  return AUTOFILL_SETTINGS.filter((setting) => status[setting] !== "unsupported").map(
    (setting) => ({
      setting,
      isEnabled: status[setting] === "enabled",
      openSettings: () => openSettings(setting),
    })
  )
}
