import type { KeyObject } from "node:crypto"

import { nodeCrypto } from "@dev/nodeCrypto"

export function decodeJson(bytes: Uint8Array) {
  return JSON.parse(nodeCrypto.decodeUtf8(bytes))
}

export function exportPkcs8(privateKey: KeyObject) {
  return privateKey.export({ format: "der", type: "pkcs8" })
}
