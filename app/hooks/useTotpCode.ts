import { useMemo } from "react"

import { useServices } from "@app/services/ServicesContext"
import { useTicker } from "@app/stores/storeContexts"
import { generateTotpCode, getRemainingSeconds } from "@core/totp/generateTotpCode"
import type { TotpSecret } from "@core/vault/model"

/** Returns the current code. The calling component must be an `observer` to follow the clock. */
export function useTotpCode(totp: TotpSecret): { code: string; remainingSeconds: number } {
  const { crypto } = useServices()
  const { unixTime } = useTicker()
  const periodStart = unixTime - (unixTime % totp.period)
  const code = useMemo(
    () => generateTotpCode(crypto, totp, periodStart),
    [crypto, totp, periodStart]
  )
  return { code, remainingSeconds: getRemainingSeconds(totp, unixTime) }
}
