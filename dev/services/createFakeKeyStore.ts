import type { KeyStore } from "@core/vault/keys/KeyStore"

import { type FakeDevice, getKeyPath } from "./FakeDevice"

/** Keeps the data key unprotected on the fake disk, and answers prompts as `device` says. */
export function createFakeKeyStore(device: FakeDevice): KeyStore {
  const { disk } = device
  return {
    getBiometricStatus: () =>
      Promise.resolve({
        sensor: device.platform === "ios" ? "faceId" : "fingerprint",
        isEnrolled: device.isEnrolled,
      }),
    hasKey: (slot) => Promise.resolve(disk.get(getKeyPath(slot)) !== undefined),
    deleteKey: (slot) => Promise.resolve(disk.delete(getKeyPath(slot))),

    wrapKey(slot, dataKey) {
      if (slot === "biometric" && !device.isEnrolled) {
        return Promise.reject(new Error("Slot biometric requires an enrolled biometric"))
      }
      return Promise.resolve(disk.set(getKeyPath(slot), dataKey.slice()))
    },

    async unwrapKey(slot, title) {
      const dataKey = disk.get(getKeyPath(slot))
      if (!dataKey || (slot === "biometric" && !device.isEnrolled)) {
        return { kind: "keyInvalidated" }
      }

      device.set({ openPrompt: { slot, title }, promptCount: device.promptCount + 1 })
      if (device.promptDurationMs > 0) {
        await new Promise((resolve) => setTimeout(resolve, device.promptDurationMs))
      }
      device.set({ openPrompt: null })

      const kind = slot === "biometric" ? device.biometricResult : device.screenLockResult
      return kind === "ok" ? { kind, dataKey: dataKey.slice() } : { kind }
    },
  }
}
