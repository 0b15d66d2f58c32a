import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import type { TotpSecret } from "@core/vault/model"

import { decodeBase32 } from "./base32"

/** Returns the RFC 6238 code at `unixTime`, in seconds. */
export function generateTotpCode(
  crypto: Pick<CryptoProvider, "computeHmac">,
  { secret, algorithm, digits, period }: TotpSecret,
  unixTime: number
): string {
  const counter = Math.floor(unixTime / period)
  const message = new DataView(new ArrayBuffer(8))
  message.setUint32(0, Math.floor(counter / 2 ** 32))
  message.setUint32(4, counter % 2 ** 32)

  const mac = crypto.computeHmac(algorithm, decodeBase32(secret), new Uint8Array(message.buffer))
  const macView = new DataView(mac.buffer, mac.byteOffset, mac.length)
  const offset = macView.getUint8(mac.length - 1) & 0x0f
  const truncatedMac = macView.getUint32(offset) & 0x7fffffff
  return String(truncatedMac % 10 ** digits).padStart(digits, "0")
}

/** Returns how long the code at `unixTime` stays valid, from `period` down to 1. */
export function getRemainingSeconds({ period }: TotpSecret, unixTime: number): number {
  return period - (Math.floor(unixTime) % period)
}

/** Splits a code into two groups, as in `492 039`. */
export function formatTotpCode(code: string): string {
  return `${code.slice(0, code.length / 2)} ${code.slice(code.length / 2)}`
}
