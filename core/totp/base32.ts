import { base32nopad } from "@scure/base"

/** Returns `text` in upper case without separators or padding, or null when it is not base32. */
export function normalizeBase32(text: string): string | null {
  const [, characters] = /^([a-z2-7]{2,})=*$/i.exec(text.replace(/[\s-]/g, "")) ?? []
  return characters?.toUpperCase() ?? null
}

/** Ignores the bits after the last whole byte, as authenticator apps do. */
export function decodeBase32(secret: string): Uint8Array {
  const paddedSecret = secret.padEnd(Math.ceil(secret.length / 8) * 8, "A")
  return base32nopad.decode(paddedSecret).slice(0, Math.floor((secret.length * 5) / 8))
}
