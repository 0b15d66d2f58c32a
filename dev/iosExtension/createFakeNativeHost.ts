import { encodeBase64Url } from "@core/crypto/bytes"
import type { CredentialResponse } from "@core/provider/CredentialResponse"
import type { Suggestions } from "@core/provider/SuggestionIndex"
import { nodeCrypto } from "@dev/nodeCrypto"
import { createFakeVaultStorage } from "@dev/services/createFakeVaultStorage"
import { type FakeDevice, getKeyPath } from "@dev/services/FakeDevice"

import type { IosSheetView } from "../../ios/FernkeyAutoFill/js/buildIosSheetView"
import type { NativeHost } from "../../ios/FernkeyAutoFill/js/NativeHost"

/** What the extension's JavaScript has sent to Swift. */
export interface HostOutput {
  views: IosSheetView[]
  suggestionUpdates: { removed: Suggestions; added: Suggestions }[]
  responses: CredentialResponse[]
}

export interface FakeNativeHost {
  host: NativeHost
  output: HostOutput
}

/** Stands in for the extension's Swift, on the disk and the prompts of `device`. */
export function createFakeNativeHost(device: FakeDevice): FakeNativeHost {
  const storage = createFakeVaultStorage(device)
  const output: HostOutput = { views: [], suggestionUpdates: [], responses: [] }
  let isLocked = false

  const host: NativeHost = {
    getRandomBytes: nodeCrypto.getRandomBytes,
    encodeUtf8: nodeCrypto.encodeUtf8,
    decodeUtf8: nodeCrypto.decodeUtf8,
    encryptAesGcm: (plaintext, key, nonce, associatedData) =>
      nodeCrypto.encryptAesGcm(plaintext, { key, nonce, associatedData }),
    decryptAesGcm: (ciphertext, key, nonce, associatedData) =>
      nodeCrypto.decryptAesGcm(ciphertext, { key, nonce, associatedData }) ?? undefined,

    getSensor: () => "faceId",
    readDataKey(slot) {
      const dataKey = device.disk.get(getKeyPath(slot))
      if (!dataKey) return { kind: "keyInvalidated" }
      device.set({ promptCount: device.promptCount + 1 })
      const kind = slot === "biometric" ? device.biometricResult : device.screenLockResult
      return kind === "ok" ? { kind, dataKey: encodeBase64Url(dataKey) } : { kind }
    },

    acquireLock() {
      if (isLocked) return false
      isLocked = true
      return true
    },
    releaseLock() {
      isLocked = false
    },
    readReplica: (index) => storage.readReplica(index) ?? undefined,
    writeReplica: (index, bytes) => reportSuccess(() => storage.writeReplica(index, bytes)),
    hasMarker: storage.hasMarker,
    writeMarker: () => reportSuccess(storage.writeMarker),

    copySecret: (text, clearAfterSeconds) => device.set({ clipboard: { text, clearAfterSeconds } }),
    updateSuggestions(removedJson, addedJson) {
      const removed = JSON.parse(removedJson) as Suggestions
      output.suggestionUpdates.push({ removed, added: JSON.parse(addedJson) as Suggestions })
    },
    showView: (json) => void output.views.push(JSON.parse(json) as IosSheetView),
    sendResponse: (json) => void output.responses.push(JSON.parse(json) as CredentialResponse),
  }
  return { host, output }
}

/** Returns the arguments of `Session.performAction` for a tap on the row or button `text`. */
export function findAction(output: HostOutput, text: string): [id: string, viewKey: string] {
  const view = output.views.at(-1)
  const control =
    view?.rows.find((row) => row.title === text) ??
    view?.buttons.find((button) => button.label === text)
  if (!view || !control) throw new Error(`No control "${text}" in ${JSON.stringify(view)}`)
  return [control.id, view.key]
}

function reportSuccess(write: () => void): boolean {
  try {
    write()
    return true
  } catch {
    return false
  }
}
