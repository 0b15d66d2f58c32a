import { base64urlnopad } from "@scure/base"

export { concatBytes, equalBytes as areBytesEqual } from "@noble/ciphers/utils.js"

export function encodeBase64Url(bytes: Uint8Array): string {
  return base64urlnopad.encode(bytes)
}

/** Accepts either base64 alphabet, with or without padding and whitespace. Throws on other text. */
export function decodeBase64(text: string): Uint8Array {
  return base64urlnopad.decode(text.replace(/[\s=]/g, "").replace(/\+/g, "-").replace(/\//g, "_"))
}

/** Returns a buffer that holds exactly `bytes`, copying only when they are part of a larger one. */
export function toArrayBuffer(bytes: Uint8Array): ArrayBuffer {
  const isWholeBuffer = bytes.byteLength === bytes.buffer.byteLength
  return (isWholeBuffer ? bytes : new Uint8Array(bytes)).buffer as ArrayBuffer
}

/** Returns `value` as four big-endian bytes. */
export function encodeUint32(value: number): Uint8Array {
  const bytes = new Uint8Array(4)
  new DataView(bytes.buffer).setUint32(0, value)
  return bytes
}
