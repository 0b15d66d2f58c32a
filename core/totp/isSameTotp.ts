import type { TotpSecret } from "@core/vault/model"

/** Returns true when both secrets generate the same codes. */
export function isSameTotp(first: TotpSecret, second: TotpSecret | null): boolean {
  return (
    first.secret === second?.secret &&
    first.algorithm === second.algorithm &&
    first.digits === second.digits &&
    first.period === second.period
  )
}
