// The subset of the Node crypto API that `createNodeApiCrypto` calls.

export type KeyCallback = (error: Error | null, key?: Uint8Array) => void

export interface KeyObject {
  asymmetricKeyType?: string
  asymmetricKeyDetails?: { namedCurve?: string }
  export(options: { format: "der"; type: "pkcs8" | "spki" }): Uint8Array
}

interface Digest {
  update(data: Uint8Array): Digest
  digest(): Uint8Array
}

interface Cipher {
  update(data: Uint8Array): Uint8Array
  final(): Uint8Array
}

interface GcmCipher extends Cipher {
  setAAD(data: Uint8Array): unknown
  getAuthTag(): Uint8Array
}

interface GcmDecipher extends Cipher {
  setAAD(data: Uint8Array): unknown
  setAuthTag(tag: Uint8Array): unknown
}

export interface NodeCryptoApi {
  randomBytes(length: number): Uint8Array
  createHash(algorithm: string): Digest
  createHmac(algorithm: string, key: Uint8Array): Digest
  scrypt(
    password: Uint8Array,
    salt: Uint8Array,
    keyLength: number,
    options: { N: number; r: number; p: number; maxmem: number },
    callback: KeyCallback
  ): void
  pbkdf2(
    password: Uint8Array,
    salt: Uint8Array,
    iterationCount: number,
    keyLength: number,
    algorithm: string,
    callback: KeyCallback
  ): void
  createCipheriv(algorithm: "aes-256-gcm", key: Uint8Array, iv: Uint8Array): GcmCipher
  createDecipheriv(algorithm: "aes-256-gcm", key: Uint8Array, iv: Uint8Array): GcmDecipher
  createDecipheriv(algorithm: "aes-256-cbc", key: Uint8Array, iv: Uint8Array): Cipher
  generateKeyPairSync(type: "ec", options: { namedCurve: string }): { privateKey: KeyObject }
  createPrivateKey(input: { key: Uint8Array; format: "der"; type: "pkcs8" }): KeyObject
  createPublicKey(input: KeyObject | { key: Uint8Array; format: "der"; type: "spki" }): KeyObject
  diffieHellman(keys: { privateKey: KeyObject; publicKey: KeyObject }): Uint8Array
  sign(algorithm: string | null, data: Uint8Array, key: KeyObject): Uint8Array
  verify(
    algorithm: string,
    data: Uint8Array,
    key: { key: KeyObject; dsaEncoding: "ieee-p1363" },
    signature: Uint8Array
  ): boolean
}
