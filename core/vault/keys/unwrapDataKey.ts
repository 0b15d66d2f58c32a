import type { KeySlot, KeyStore, UnwrapResult } from "./KeyStore"

/** Unwraps the data key from `slot`, and falls back to the screen lock on a biometric lockout. */
export async function unwrapDataKey(
  keyStore: Pick<KeyStore, "unwrapKey">,
  slot: KeySlot,
  promptTitle: string
): Promise<UnwrapResult> {
  const result = await keyStore.unwrapKey(slot, promptTitle)
  if (slot === "deviceCredential" || result.kind !== "lockedOut") return result

  const fallbackResult = await keyStore.unwrapKey("deviceCredential", promptTitle)
  return fallbackResult.kind === "ok" ? fallbackResult : result
}
