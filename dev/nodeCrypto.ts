import crypto from "node:crypto"

import { createNodeApiCrypto } from "@core/crypto/createNodeApiCrypto"
import type { NodeCryptoApi } from "@core/crypto/NodeCryptoApi"

/** The phone's `CryptoProvider`, on `node:crypto` in place of react-native-quick-crypto. */
export const nodeCrypto = createNodeApiCrypto(crypto as NodeCryptoApi, {
  encodeUtf8: (text) => new TextEncoder().encode(text),
  decodeUtf8: (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString(),
})
