import { createNobleCrypto } from "@core/crypto/createNobleCrypto"

export const browserCrypto = createNobleCrypto({
  getRandomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
  encodeUtf8: (text) => new TextEncoder().encode(text),
  decodeUtf8: (bytes) => new TextDecoder("utf-8", { ignoreBOM: true }).decode(bytes),
})
