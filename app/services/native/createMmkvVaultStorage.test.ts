import { afterEach, expect, it, vi } from "vitest"

import vaultFiles from "@app/specs/NativeFernkeyVaultFiles"

import { createMmkvVaultStorage } from "./createMmkvVaultStorage"

vi.mock("@app/specs/NativeFernkeyVaultFiles", () => ({
  default: { getDirectory: vi.fn(() => "/vault"), flushReplica: vi.fn(() => true) },
}))

vi.mock("react-native-mmkv", () => ({
  createMMKV: ({ id }) => {
    const values = new Map()
    return {
      id,
      getBuffer: (key) => values.get(key),
      set: (key, value) => values.set(key, value),
      clearAll: () => values.clear(),
    }
  },
}))

afterEach(() => vi.resetAllMocks())

it("stores only the bytes of a view into a larger buffer", () => {
  const storage = createMmkvVaultStorage()

  storage.writeReplica(0, Uint8Array.of(1, 2, 3).subarray(1))

  expect(storage.readReplica(0)).toEqual(Uint8Array.of(2, 3))
})

it("discards a write that it could not flush", () => {
  const storage = createMmkvVaultStorage()
  vi.mocked(vaultFiles.flushReplica).mockReturnValue(false)

  expect(() => storage.writeReplica(0, Uint8Array.of(1))).toThrow("flushReplica failed")

  expect(storage.readReplica(0)).toBeNull()
})

it("opens no file before its first use", () => {
  createMmkvVaultStorage()

  expect(vaultFiles.getDirectory).not.toHaveBeenCalled()
})
