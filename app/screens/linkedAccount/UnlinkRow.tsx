import { useMutation } from "@tanstack/react-query"
import type { ReactElement } from "react"

import { ConfirmSheet } from "@app/components/base/ConfirmSheet"
import { ListRow } from "@app/components/base/ListRow"
import { Spinner } from "@app/components/base/Spinner"
import { showErrorToast, showToast } from "@app/components/base/toasts"
import { describeFailure } from "@app/components/relay/describeFailure"
import { useRelay } from "@app/components/relay/RelayProvider"
import { useConfirmUser } from "@app/hooks/useConfirmUser"
import { useDisclosure } from "@app/hooks/useDisclosure"
import { useVaultUpdate } from "@app/hooks/useVaultUpdate"
import { t } from "@app/i18n/translate"
import { getRelayFailure, unwrapResult } from "@app/services/relay/RelayError"
import type { LinkedAccount } from "@core/vault/model"
import { setLinkedAccount } from "@core/vault/operations"

export function UnlinkRow({ account }: { account: LinkedAccount }): ReactElement {
  const { client } = useRelay()
  const confirmUser = useConfirmUser()
  const updateVault = useVaultUpdate()
  const sheet = useDisclosure()

  // The relay's copy goes first, because the vault holds the only token that can delete it.
  const { mutate: unlinkAccount, isPending } = useMutation({
    mutationFn: () => client.unlinkAccount(account.accessToken).then(unwrapResult),
    onError: (error) => showErrorToast(describeFailure(getRelayFailure(error)).title),
    onSuccess() {
      const isSaved = updateVault((vault, now) => setLinkedAccount(vault, null, now))
      if (isSaved) showToast(t("linkedAccount.unlink.done"))
    },
  })

  async function confirmUnlink(): Promise<void> {
    if (await confirmUser(t("linkedAccount.unlink.prompt"))) unlinkAccount()
  }

  return (
    <>
      <ListRow
        title={t("linkedAccount.unlink.action")}
        titleColor="danger"
        trailing={isPending && <Spinner size="small" />}
        disabled={isPending}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t("linkedAccount.unlink.title", { handle: account.handle })}
        message={t("linkedAccount.unlink.message")}
        confirmLabel={t("linkedAccount.unlink.confirm")}
        onConfirm={() => void confirmUnlink()}
      />
    </>
  )
}
