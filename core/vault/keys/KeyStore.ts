/**
 * One keystore key cannot both accept the screen lock and be invalidated by a biometric change, so
 * the data key is wrapped twice.
 */
export const KEY_SLOTS = ["biometric", "deviceCredential"] as const

export type KeySlot = (typeof KEY_SLOTS)[number]

export type KeyFailure =
  | { kind: "cancelled" }
  /** The system disabled the sensor after five failed attempts. */
  | { kind: "lockedOut" }
  /** The slot's key is missing, or a change of enrolment or screen lock invalidated it. */
  | { kind: "keyInvalidated" }
  /** Any other error. iOS reports lockout, a revoked permission and invalidation alike as this. */
  | { kind: "authenticationFailed" }

export type UnwrapResult = { kind: "ok"; dataKey: Uint8Array } | KeyFailure

export interface BiometricStatus {
  sensor: "faceId" | "touchId" | "fingerprint" | "face"
  isEnrolled: boolean
}

export interface KeyStore {
  getBiometricStatus: () => Promise<BiometricStatus>
  hasKey: (slot: KeySlot) => Promise<boolean>
  /** Stores `dataKey` under a new hardware key, replacing the slot's content. Shows no prompt. */
  wrapKey: (slot: KeySlot, dataKey: Uint8Array) => Promise<void>
  /** Always shows the system prompt. Never rejects, and never deletes a key. */
  unwrapKey: (slot: KeySlot, promptTitle: string) => Promise<UnwrapResult>
  deleteKey: (slot: KeySlot) => Promise<void>
}
