import TextCursorInput from "lucide-react-native/icons/text-cursor-input"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { ReminderCard } from "@app/components/base/ReminderCard"
import { useSystemStatus } from "@app/hooks/useSystemStatus"
import { useVaultUpdate } from "@app/hooks/useVaultUpdate"
import { t } from "@app/i18n/translate"
import { useAppNavigation } from "@app/navigators/routes"
import { useServices } from "@app/services/ServicesContext"
import { useVaultStore } from "@app/stores/storeContexts"
import { updateSettings } from "@core/vault/operations"

export const AutofillReminder = observer(function AutofillReminder(): ReactElement | null {
  const navigation = useAppNavigation()
  const { settings } = useVaultStore()
  const updateVault = useVaultUpdate()
  const status = useSystemStatus(useServices().autofill.getStatus)
  // Chrome's switch does not count, because Chrome is installed even when it is not used.
  const needsSetup = status?.autofill === "disabled" || status?.credentialProvider === "disabled"
  if (!needsSetup || settings.isAutofillCardDismissed) return null

  return (
    <ReminderCard
      icon={TextCursorInput}
      title={t("autofill.reminder.title")}
      message={t("autofill.reminder.message")}
      onPress={() => navigation.navigate("AutofillSetup")}
      onDismiss={() =>
        updateVault((vault) => updateSettings(vault, { isAutofillCardDismissed: true }))
      }
    />
  )
})
