import { useCallback, useState } from "react"

import type { PromptOutcome } from "@app/stores/SessionStore"
import { useSession } from "@app/stores/storeContexts"
import type { KeySlot } from "@core/vault/keys/KeyStore"

interface Unlock {
  unlock: (slot: KeySlot) => void
  isUnlocking: boolean
  /** The latest outcome other than a cancellation. */
  outcome: PromptOutcome | null
}

export function useUnlock(): Unlock {
  const session = useSession()
  const [isUnlocking, setIsUnlocking] = useState(false)
  const [outcome, setOutcome] = useState<PromptOutcome | null>(null)

  const unlock = useCallback(
    (slot: KeySlot) => {
      setIsUnlocking(true)
      void session
        .unlock(slot)
        .catch((): PromptOutcome => "authenticationFailed")
        .then((nextOutcome) => {
          if (nextOutcome !== "cancelled") setOutcome(nextOutcome)
          setIsUnlocking(false)
        })
    },
    [session]
  )

  return { unlock, isUnlocking, outcome }
}
