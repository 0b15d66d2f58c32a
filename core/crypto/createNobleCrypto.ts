import { cbc, gcm } from "@noble/ciphers/aes.js"
import { ed25519 } from "@noble/curves/ed25519.js"
import { p256 } from "@noble/curves/nist.js"
import { hmac } from "@noble/hashes/hmac.js"
import { sha1 } from "@noble/hashes/legacy.js"
import { pbkdf2Async } from "@noble/hashes/pbkdf2.js"
import { scryptAsync } from "@noble/hashes/scrypt.js"
import { sha256, sha512 } from "@noble/hashes/sha2.js"
import { base64 } from "@scure/base"

import type { CryptoProvider } from "./CryptoProvider"
import { decodeEd25519Pkcs8, decodeP256Pkcs8, encodeP256Pkcs8 } from "./pkcs8"

const HASHES = { SHA1: sha1, SHA256: sha256, SHA512: sha512 }
const P256_SEED_LENGTH = 48

export type CryptoHost = Pick<CryptoProvider, "getRandomBytes" | "encodeUtf8" | "decodeUtf8">

/** Builds a `CryptoProvider` in plain JavaScript, for runtimes without the Node crypto API. */
export function createNobleCrypto(host: CryptoHost): CryptoProvider {
  return {
    ...host,
    encodeBulkBase64: (bytes) => base64.encode(bytes),
    decodeBulkBase64: (text) => base64.decode(text),
    computeSha256: (data) => sha256(data),
    computeHmac: (algorithm, key, data) => hmac(HASHES[algorithm], key, data),
    deriveScryptKey: (password, { salt, N, r, p, keyLength }) =>
      scryptAsync(password, salt, { N, r, p, dkLen: keyLength }),
    derivePbkdf2Key: (password, { salt, algorithm, iterationCount, keyLength }) =>
      pbkdf2Async(HASHES[algorithm], password, salt, { c: iterationCount, dkLen: keyLength }),

    encryptAesGcm: (plaintext, { key, nonce, associatedData }) =>
      gcm(key, nonce, associatedData).encrypt(plaintext),

    decryptAesGcm(ciphertext, { key, nonce, associatedData }) {
      const cipher = gcm(key, nonce, associatedData)
      try {
        return cipher.decrypt(ciphertext)
      } catch {
        return null
      }
    },

    decryptAesCbc: (ciphertext, key, iv) => cbc(key, iv).decrypt(ciphertext),

    generateP256PrivateKey() {
      const scalar = p256.utils.randomSecretKey(host.getRandomBytes(P256_SEED_LENGTH))
      return encodeP256Pkcs8(scalar, p256.getPublicKey(scalar, false))
    },

    getP256PublicKey: (privateKey) => p256.getPublicKey(decodeP256Pkcs8(privateKey), false),
    computeP256SharedSecret: (privateKey, publicKey) =>
      p256.getSharedSecret(decodeP256Pkcs8(privateKey), publicKey).slice(1),

    // WebAuthn and JOSE allow either value of `s`, while @noble/curves defaults to the low one.
    signEs256: (privateKey, data) =>
      p256.sign(data, decodeP256Pkcs8(privateKey), { format: "der", lowS: false }),
    verifyEs256: (publicKey, data, signature) =>
      signature.length === 64 && p256.verify(signature, data, publicKey, { lowS: false }),
    signEd25519: (privateKey, data) => ed25519.sign(data, decodeEd25519Pkcs8(privateKey)),
  }
}
