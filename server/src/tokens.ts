import { hash, randomBytes } from "node:crypto"

export function generateRandomId(): string {
  return randomBytes(16).toString("base64url")
}

export function generateToken(): string {
  return randomBytes(32).toString("base64url")
}

/** SHA-256 as base64url. A token has 256 random bits, so its stored hash needs no salt. */
export function computeHash(text: string): string {
  return hash("sha256", text, "base64url")
}
