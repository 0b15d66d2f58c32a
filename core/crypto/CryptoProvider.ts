export type HashAlgorithm = "SHA1" | "SHA256" | "SHA512"

export const AES_KEY_LENGTH = 32
export const GCM_NONCE_LENGTH = 12
export const GCM_TAG_LENGTH = 16

export interface AesGcmParameters {
  key: Uint8Array
  nonce: Uint8Array
  associatedData?: Uint8Array
}

interface ScryptParameters {
  salt: Uint8Array
  N: number
  r: number
  p: number
  keyLength: number
}

interface Pbkdf2Parameters {
  salt: Uint8Array
  algorithm: HashAlgorithm
  iterationCount: number
  keyLength: number
}

/**
 * The primitives that the host supplies, because an interpreter is too slow for them or lacks
 * them. UTF-8 conversion is among them: Hermes and JavaScriptCore have no `TextDecoder`.
 *
 * Private keys are PKCS #8 DER. P-256 public keys are uncompressed SEC 1 points of 65 bytes.
 */
export interface CryptoProvider {
  getRandomBytes: (length: number) => Uint8Array
  encodeUtf8: (text: string) => Uint8Array
  /** Keeps a byte order mark. An invalid sequence becomes U+FFFD or, on Hermes, ends the text. */
  decodeUtf8: (bytes: Uint8Array) => string
  /** Padded base64 for megabytes of ciphertext, where the functions in `bytes.ts` are too slow. */
  encodeBulkBase64: (bytes: Uint8Array) => string
  /** Invalid text throws or gives arbitrary bytes, so authenticate the result. */
  decodeBulkBase64: (text: string) => Uint8Array

  computeSha256: (data: Uint8Array) => Uint8Array
  computeHmac: (algorithm: HashAlgorithm, key: Uint8Array, data: Uint8Array) => Uint8Array
  deriveScryptKey: (password: Uint8Array, parameters: ScryptParameters) => Promise<Uint8Array>
  derivePbkdf2Key: (password: Uint8Array, parameters: Pbkdf2Parameters) => Promise<Uint8Array>

  /** Returns the AES-256-GCM ciphertext followed by its 16-byte tag. */
  encryptAesGcm: (plaintext: Uint8Array, parameters: AesGcmParameters) => Uint8Array
  /** Returns null when `ciphertext` fails authentication. */
  decryptAesGcm: (ciphertext: Uint8Array, parameters: AesGcmParameters) => Uint8Array | null
  /** AES-256-CBC with PKCS #7 padding. Unauthenticated, so verify a MAC first. */
  decryptAesCbc: (ciphertext: Uint8Array, key: Uint8Array, iv: Uint8Array) => Uint8Array

  generateP256PrivateKey: () => Uint8Array
  /** Throws when `privateKey` is not a P-256 key. */
  getP256PublicKey: (privateKey: Uint8Array) => Uint8Array
  /** Returns the x coordinate of the ECDH result. Throws when `publicKey` is not on the curve. */
  computeP256SharedSecret: (privateKey: Uint8Array, publicKey: Uint8Array) => Uint8Array
  /** ECDSA with SHA-256. Returns a DER signature, which is the WebAuthn encoding. */
  signEs256: (privateKey: Uint8Array, data: Uint8Array) => Uint8Array
  /** ECDSA with SHA-256. Takes a 64-byte `r || s` signature, which is the JWS encoding. */
  verifyEs256: (publicKey: Uint8Array, data: Uint8Array, signature: Uint8Array) => boolean
  /** Throws when `privateKey` is not an Ed25519 key. */
  signEd25519: (privateKey: Uint8Array, data: Uint8Array) => Uint8Array
}

export type RandomSource = Pick<CryptoProvider, "getRandomBytes">

export type Utf8Decoder = Pick<CryptoProvider, "decodeUtf8">
