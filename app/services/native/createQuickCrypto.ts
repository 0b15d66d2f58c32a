import QuickCrypto, { bufferToString, stringToBuffer } from "react-native-quick-crypto"

import { toArrayBuffer } from "@core/crypto/bytes"
import { createNodeApiCrypto } from "@core/crypto/createNodeApiCrypto"
import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import type { NodeCryptoApi } from "@core/crypto/NodeCryptoApi"

export function createQuickCrypto(): CryptoProvider {
  // The library's declarations use wide unions where Node's use overloads.
  return createNodeApiCrypto(QuickCrypto as unknown as NodeCryptoApi, {
    // These two are native, while its `Buffer` converts UTF-8 in a JavaScript loop.
    toBytes: (text, encoding) => new Uint8Array(stringToBuffer(text, encoding)),
    toText: (bytes, encoding) => bufferToString(toArrayBuffer(bytes), encoding),
  })
}
