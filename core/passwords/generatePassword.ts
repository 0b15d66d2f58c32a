import type { RandomSource } from "@core/crypto/CryptoProvider"
import type { GeneratorOptions } from "@core/vault/model"

export const MIN_PASSWORD_LENGTH = 8
export const MAX_PASSWORD_LENGTH = 64
export const CHARACTER_CLASSES = ["lowercase", "uppercase", "digits", "symbols"] as const

const ALPHABETS = {
  lowercase: "abcdefghijklmnopqrstuvwxyz",
  uppercase: "ABCDEFGHIJKLMNOPQRSTUVWXYZ",
  digits: "0123456789",
  symbols: "!#$%&*+-=?@^_",
}

/** Returns a uniformly random password among those that contain every chosen character class. */
export function generatePassword(crypto: RandomSource, options: GeneratorOptions): string {
  const { length } = options
  if (!Number.isInteger(length) || length < MIN_PASSWORD_LENGTH || length > MAX_PASSWORD_LENGTH) {
    throw new RangeError(
      `length must be between ${MIN_PASSWORD_LENGTH} and ${MAX_PASSWORD_LENGTH}, received ${length}`
    )
  }
  const alphabets = CHARACTER_CLASSES.filter((name) => options[name]).map((name) => ALPHABETS[name])
  if (alphabets.length === 0) throw new RangeError("options must enable a character class")

  let characters: string[]
  do {
    characters = sampleCharacters(crypto, alphabets.join(""), length)
  } while (!alphabets.every((alphabet) => containsAny(alphabet, characters)))
  return characters.join("")
}

function containsAny(alphabet: string, characters: string[]): boolean {
  return characters.some((character) => alphabet.includes(character))
}

function sampleCharacters(crypto: RandomSource, alphabet: string, count: number): string[] {
  // Bytes at or above the limit would favour the start of the alphabet.
  const byteLimit = 256 - (256 % alphabet.length)
  const characters: string[] = []
  while (characters.length < count) {
    for (const byte of crypto.getRandomBytes(count - characters.length)) {
      if (byte < byteLimit) characters.push(alphabet.charAt(byte % alphabet.length))
    }
  }
  return characters
}
