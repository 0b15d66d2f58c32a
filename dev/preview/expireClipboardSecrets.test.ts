import { afterEach, beforeEach, expect, it, vi } from "vitest"

import { FakeDevice } from "@dev/services/FakeDevice"

import { expireClipboardSecrets } from "./expireClipboardSecrets"

beforeEach(() => void vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

function createDeviceWithSecret() {
  const device = new FakeDevice()
  expireClipboardSecrets(device)
  device.set({ clipboard: { text: "secret", clearAfterSeconds: 30 } })
  return device
}

it("clears a secret after its timeout", () => {
  const device = createDeviceWithSecret()

  vi.advanceTimersByTime(30_000)

  expect(device.clipboard).toBeNull()
})

it("keeps text that was copied after the secret", () => {
  const device = createDeviceWithSecret()
  device.set({ clipboard: { text: "ann", clearAfterSeconds: null } })

  vi.advanceTimersByTime(30_000)

  expect(device.clipboard.text).toBe("ann")
})
