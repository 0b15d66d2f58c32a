import { useCallback, useState } from "react"

import type { PromptOutcome } from "@app/stores/SessionStore"
import { useSession } from "@app/stores/storeContexts"
import type { KeySlot } from "@core/vault/keys/KeyStore"

interface UnlockAttempt {
  slot: KeySlot
  outcome: PromptOutcome
}

interface Unlock {
  unlock: (slot: KeySlot) => void
  isUnlocking: boolean
  /** Includes cancelled attempts. */
  attemptCount: number
  /** The latest attempt that was not cancelled. */
  lastAttempt: UnlockAttempt | null
}

export function useUnlock(): Unlock {
  const session = useSession()
  const [isUnlocking, setIsUnlocking] = useState(false)
  const [attemptCount, setAttemptCount] = useState(0)
  const [lastAttempt, setLastAttempt] = useState<UnlockAttempt | null>(null)

  const unlock = useCallback(
    (slot: KeySlot) => {
      setIsUnlocking(true)
      void session
        .unlock(slot)
        .catch((): PromptOutcome => "authenticationFailed")
        .then((outcome) => {
          if (outcome !== "cancelled") setLastAttempt({ slot, outcome })
          setAttemptCount((count) => count + 1)
          setIsUnlocking(false)
        })
    },
    [session]
  )

  return { unlock, isUnlocking, attemptCount, lastAttempt }
}
