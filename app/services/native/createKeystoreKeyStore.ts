import type { Spec as KeystoreModule } from "@app/specs/NativeFernkeyKeystore"
import { decodeBase64, encodeBase64Url } from "@core/crypto/bytes"
import type { KeyStore } from "@core/vault/keys/KeyStore"

import { getErrorCode } from "./getErrorCode"

const FAILURE_KINDS = ["cancelled", "lockedOut", "keyInvalidated"] as const

/** The key slots on Android. */
export function createKeystoreKeyStore(
  keystore: KeystoreModule
): Omit<KeyStore, "getBiometricStatus"> {
  return {
    hasKey: (slot) => keystore.hasKey(slot),
    wrapKey: (slot, dataKey) => keystore.wrapKey(slot, encodeBase64Url(dataKey)),
    deleteKey: (slot) => keystore.deleteKey(slot),

    async unwrapKey(slot, promptTitle) {
      try {
        return { kind: "ok", dataKey: decodeBase64(await keystore.unwrapKey(slot, promptTitle)) }
      } catch (error) {
        const kind = FAILURE_KINDS.find((name) => name === getErrorCode(error))
        return { kind: kind ?? "authenticationFailed" }
      }
    },
  }
}
