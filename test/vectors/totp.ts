// RFC 6238, appendix B.

import { base32nopad } from "@scure/base"

const SEED_LENGTHS = { SHA1: 20, SHA256: 32, SHA512: 64 }

const CODE_TABLE = [
  [59, "94287082", "46119246", "90693936"],
  [1111111109, "07081804", "68084774", "25091201"],
  [1111111111, "14050471", "67062674", "99943326"],
  [1234567890, "89005924", "91819424", "93441116"],
  [2000000000, "69279037", "90698825", "38618901"],
  [20000000000, "65353130", "77737706", "47863826"],
] as const

export const TOTP_VECTORS = CODE_TABLE.flatMap(([unixTime, ...codes]) =>
  Object.entries(SEED_LENGTHS).map(([algorithm, seedLength], index) => ({
    algorithm,
    secret: base32nopad.encode(Buffer.alloc(seedLength, "1234567890")),
    unixTime,
    expectedCode: codes[index],
  }))
)
