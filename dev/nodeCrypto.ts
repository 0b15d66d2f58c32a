import crypto from "node:crypto"

import { createNodeApiCrypto } from "@core/crypto/createNodeApiCrypto"
import type { NodeCryptoApi } from "@core/crypto/NodeCryptoApi"

/** The phone's `CryptoProvider`, on `node:crypto` in place of react-native-quick-crypto. */
export const nodeCrypto = createNodeApiCrypto(crypto as NodeCryptoApi, {
  toBytes: (text, encoding) => Buffer.from(text, encoding),
  toText: (bytes, encoding) =>
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString(encoding),
})
