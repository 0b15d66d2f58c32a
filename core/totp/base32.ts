import { base32nopad } from "@scure/base"

const BLOCK_LENGTH = 8
// Text copied from a page can contain typographic hyphens, zero-width spaces and direction marks.
const SEPARATORS = /[\s\u00ad\u200b\u200e-\u2013\u202a-\u202e\u2060-\u2069-]/g

/** Returns `text` in upper case without separators or padding, or null when it is not base32. */
export function normalizeBase32(text: string): string | null {
  const [, characters] = /^([a-z2-7]{2,})=*$/i.exec(text.replace(SEPARATORS, "")) ?? []
  return characters?.toUpperCase() ?? null
}

/** Ignores the bits after the last whole byte, as authenticator apps do. */
export function decodeBase32(secret: string): Uint8Array {
  const paddedSecret = secret.padEnd(Math.ceil(secret.length / BLOCK_LENGTH) * BLOCK_LENGTH, "A")
  return base32nopad.decode(paddedSecret).slice(0, Math.floor((secret.length * 5) / 8))
}

/**
 * Returns the one spelling of the key in `secret` that strict decoders accept. Sites that generate
 * random characters leave bits after the last whole byte, which authenticator apps ignore.
 */
export function canonicalizeBase32(secret: string): string {
  return secret.length % BLOCK_LENGTH === 0 ? secret : base32nopad.encode(decodeBase32(secret))
}
