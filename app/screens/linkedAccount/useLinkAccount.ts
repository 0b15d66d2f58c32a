import { useEffect, useRef, useState } from "react"
import { useMutation, type UseMutationResult } from "@tanstack/react-query"

import { showToast } from "@app/components/base/toasts"
import { useRelay } from "@app/components/relay/RelayProvider"
import { t } from "@app/i18n/translate"
import { unwrapResult } from "@app/services/relay/RelayError"
import { useServices } from "@app/services/ServicesContext"
import { useVaultStore } from "@app/stores/storeContexts"
import {
  buildLinkRequest,
  createLinkedAccount,
  generateAccountSecrets,
} from "@core/crossDevice/linkedAccount"
import { setLinkedAccount } from "@core/vault/operations"

/** Registers a handle and stores the account. Any error but a `RelayError` is a failed save. */
export function useLinkAccount(): UseMutationResult<void, Error, string> {
  const { crypto } = useServices()
  const { client } = useRelay()
  const vaultStore = useVaultStore()
  const [secrets] = useState(() => generateAccountSecrets(crypto))
  const lastAttempt = useRef<Promise<void>>(null)

  async function linkAccount(handle: string): Promise<void> {
    const result = await client.linkAccount(buildLinkRequest(crypto, secrets, handle))
    const account = createLinkedAccount(crypto, secrets, unwrapResult(result))
    vaultStore.update((vault, now) => setLinkedAccount(vault, account, now))
  }

  // After a lost response, a lock or a failed save, the relay can hold an account that the vault
  // does not. Its secrets end with this screen, so it is deleted to release the handle.
  useEffect(() => {
    return () => void lastAttempt.current?.catch(() => client.unlinkAccount(secrets.accessToken))
  }, [client, secrets])

  return useMutation({
    mutationFn(handle: string) {
      lastAttempt.current = linkAccount(handle)
      return lastAttempt.current
    },
    onSuccess: () => showToast(t("linkedAccount.link.done")),
  })
}
