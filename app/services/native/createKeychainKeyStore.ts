import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  hasGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from "react-native-keychain"

import nativeDevice from "@app/specs/NativeFernkeyDevice"
import { decodeBase64, encodeBase64Url } from "@core/crypto/bytes"
import type { KeySlot, KeyStore } from "@core/vault/keys/KeyStore"

import { getErrorCode } from "./getErrorCode"

const ACCOUNT = "dataKey"
const ACCESS_CONTROLS = {
  biometric: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
  deviceCredential: ACCESS_CONTROL.DEVICE_PASSCODE,
}

/**
 * The key slots on iOS. The items go to the default access group, which is the first entry of the
 * `keychain-access-groups` entitlement and is shared with the credential extension.
 */
export function createKeychainKeyStore(): Omit<KeyStore, "getBiometricStatus"> {
  return {
    hasKey: (slot) => hasGenericPassword({ service: getService(slot) }),

    async wrapKey(slot, dataKey) {
      const result = await setGenericPassword(ACCOUNT, encodeBase64Url(dataKey), {
        service: getService(slot),
        accessControl: ACCESS_CONTROLS[slot],
        accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      })
      if (!result) throw new Error(`Keychain did not store the key of slot ${slot}`)
    },

    async unwrapKey(slot, promptTitle) {
      try {
        const item = await getGenericPassword({
          service: getService(slot),
          authenticationPrompt: { title: promptTitle },
        })
        if (!item) return { kind: "keyInvalidated" }
        return { kind: "ok", dataKey: decodeBase64(item.password) }
      } catch (error) {
        if (slot === "biometric" && (await isSensorLockedOut())) return { kind: "lockedOut" }
        const isCancelled = getErrorCode(error) === ERROR_CODE.AUTH_CANCELED
        return { kind: isCancelled ? "cancelled" : "authenticationFailed" }
      }
    },

    async deleteKey(slot) {
      await resetGenericPassword({ service: getService(slot) })
    },
  }
}

/** The keychain has no status for a lockout. The sensor is then enrolled but unavailable. */
async function isSensorLockedOut(): Promise<boolean> {
  const { isEnrolled } = await nativeDevice.getBiometricStatus()
  return isEnrolled && (await getSupportedBiometryType()) === null
}

function getService(slot: KeySlot): string {
  return `app.fernkey.key.${slot}`
}
