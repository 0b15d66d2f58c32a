import { useState } from "react"

import { showErrorToast } from "@app/components/base/toasts"
import { useSystemStatus } from "@app/hooks/useSystemStatus"
import { t } from "@app/i18n/translate"
import { useServices } from "@app/services/ServicesContext"
import { useSession } from "@app/stores/storeContexts"
import type { Vault } from "@core/vault/model"

interface VaultCreation {
  /** Creates and opens a vault, empty by default. It replaces a vault that does not open. */
  createVault: (content?: Vault) => void
  isCreating: boolean
  needsEnrolment: boolean
}

export function useCreateVault(): VaultCreation {
  const session = useSession()
  const biometricStatus = useSystemStatus(useServices().keyStore.getBiometricStatus)
  const [isCreating, setIsCreating] = useState(false)

  async function createVault(content?: Vault): Promise<void> {
    setIsCreating(true)
    try {
      const outcome = await session.create(content)
      if (outcome !== "ok" && outcome !== "cancelled") showErrorToast(t("lock.promptFailed"))
    } catch {
      showErrorToast(t("lock.firstRun.createFailed"))
    }
    setIsCreating(false)
  }

  return {
    createVault: (content) => void createVault(content),
    isCreating,
    needsEnrolment: biometricStatus?.isEnrolled === false,
  }
}
