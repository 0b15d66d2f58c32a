import { createNobleCrypto } from "@core/crypto/createNobleCrypto"

/** Stands in for the phone's native crypto and UTF-8 functions, which an engine's shell lacks. */
export const engineCrypto = createNobleCrypto({
  getRandomBytes: (length) => new Uint8Array(length).fill(7),
  encodeUtf8: (text) =>
    Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0)),
  decodeUtf8: (bytes) =>
    decodeURIComponent(escape(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""))),
})
