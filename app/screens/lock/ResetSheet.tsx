import type { ReactElement } from "react"

import { ConfirmSheet } from "@app/components/base/ConfirmSheet"
import { showErrorToast } from "@app/components/base/toasts"
import { useConfirmUser } from "@app/hooks/useConfirmUser"
import { t } from "@app/i18n/translate"
import { useSession } from "@app/stores/storeContexts"

export function ResetSheet(props: { isOpen: boolean; onClose: () => void }): ReactElement {
  const session = useSession()
  const confirmUser = useConfirmUser()

  async function eraseVault(): Promise<void> {
    // A vault that does not open has no key to confirm with.
    if (session.vaultStore && !(await confirmUser(t("lock.reset.prompt")))) return
    await session.reset().catch(() => showErrorToast(t("lock.reset.failed")))
  }

  return (
    <ConfirmSheet
      {...props}
      title={t("lock.reset.title")}
      message={t("lock.reset.message")}
      confirmLabel={t("lock.reset.confirm")}
      onConfirm={() => void eraseVault()}
    />
  )
}
