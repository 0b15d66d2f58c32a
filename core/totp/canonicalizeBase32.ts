import { base32nopad } from "@scure/base"

import { decodeBase32 } from "./base32"

const BLOCK_LENGTH = 8

/**
 * Returns the one spelling of the key in `secret` that strict decoders accept. Sites that generate
 * random characters leave bits after the last whole byte, which authenticator apps ignore.
 */
export function canonicalizeBase32(secret: string): string {
  return secret.length % BLOCK_LENGTH === 0 ? secret : base32nopad.encode(decodeBase32(secret))
}
