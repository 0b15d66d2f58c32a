import { concatBytes } from "./bytes"
import { type CryptoProvider, GCM_TAG_LENGTH } from "./CryptoProvider"
import type { KeyCallback, KeyObject, NodeCryptoApi } from "./NodeCryptoApi"
import { encodeP256Spki, P256_PUBLIC_KEY_LENGTH } from "./spki"

/** The host's native conversions between text and bytes. */
export interface TextCodec {
  toBytes: (text: string, encoding: "utf8" | "base64") => Uint8Array
  toText: (bytes: Uint8Array, encoding: "utf8" | "base64") => string
}

/** Builds a `CryptoProvider` on react-native-quick-crypto or on `node:crypto`. */
export function createNodeApiCrypto(api: NodeCryptoApi, codec: TextCodec): CryptoProvider {
  function importPrivateKey(der: Uint8Array, expectedType: "prime256v1" | "ed25519"): KeyObject {
    const key = api.createPrivateKey({ key: der, format: "der", type: "pkcs8" })
    const keyType =
      key.asymmetricKeyType === "ec" ? key.asymmetricKeyDetails?.namedCurve : key.asymmetricKeyType
    if (keyType !== expectedType) {
      throw new TypeError(`privateKey must be of type ${expectedType}, received ${keyType}`)
    }
    return key
  }

  function importPublicKey(point: Uint8Array): KeyObject {
    return api.createPublicKey({ key: encodeP256Spki(point), format: "der", type: "spki" })
  }

  return {
    encodeUtf8: (text) => toUint8Array(codec.toBytes(text, "utf8")),
    decodeUtf8: (bytes) => codec.toText(bytes, "utf8"),
    encodeBulkBase64: (bytes) => codec.toText(bytes, "base64"),
    decodeBulkBase64: (text) => toUint8Array(codec.toBytes(text, "base64")),
    getRandomBytes: (length) => toUint8Array(api.randomBytes(length)),
    computeSha256: (data) => toUint8Array(api.createHash("sha256").update(data).digest()),
    computeHmac: (algorithm, key, data) =>
      toUint8Array(api.createHmac(algorithm.toLowerCase(), key).update(data).digest()),

    deriveScryptKey(password, { salt, N, r, p, keyLength }) {
      // scrypt needs about 128 * r * (N + p) bytes, and the default limit is 32 MiB.
      const maxmem = 256 * r * (N + p)
      return deriveKey((callback) =>
        api.scrypt(password, salt, keyLength, { N, r, p, maxmem }, callback)
      )
    },

    derivePbkdf2Key: (password, { salt, algorithm, iterationCount, keyLength }) =>
      deriveKey((callback) =>
        api.pbkdf2(password, salt, iterationCount, keyLength, algorithm.toLowerCase(), callback)
      ),

    encryptAesGcm(plaintext, { key, nonce, associatedData }) {
      const cipher = api.createCipheriv("aes-256-gcm", key, nonce)
      if (associatedData?.length) cipher.setAAD(associatedData)
      return concatBytes(cipher.update(plaintext), cipher.final(), cipher.getAuthTag())
    },

    decryptAesGcm(ciphertext, { key, nonce, associatedData }) {
      // quick-crypto would accept a truncated tag.
      if (ciphertext.length < GCM_TAG_LENGTH) return null
      const decipher = api.createDecipheriv("aes-256-gcm", key, nonce)
      if (associatedData?.length) decipher.setAAD(associatedData)
      decipher.setAuthTag(new Uint8Array(ciphertext.subarray(-GCM_TAG_LENGTH)))
      const plaintext = decipher.update(ciphertext.subarray(0, -GCM_TAG_LENGTH))
      try {
        decipher.final()
      } catch {
        return null
      }
      return toUint8Array(plaintext)
    },

    decryptAesCbc(ciphertext, key, iv) {
      const decipher = api.createDecipheriv("aes-256-cbc", key, iv)
      return concatBytes(decipher.update(ciphertext), decipher.final())
    },

    generateP256PrivateKey() {
      const { privateKey } = api.generateKeyPairSync("ec", { namedCurve: "P-256" })
      return toUint8Array(privateKey.export({ format: "der", type: "pkcs8" }))
    },

    getP256PublicKey(privateKey) {
      const publicKey = api.createPublicKey(importPrivateKey(privateKey, "prime256v1"))
      const spki = toUint8Array(publicKey.export({ format: "der", type: "spki" }))
      return spki.slice(-P256_PUBLIC_KEY_LENGTH)
    },

    computeP256SharedSecret: (privateKey, publicKey) =>
      toUint8Array(
        api.diffieHellman({
          privateKey: importPrivateKey(privateKey, "prime256v1"),
          publicKey: importPublicKey(publicKey),
        })
      ),

    signEs256: (privateKey, data) =>
      toUint8Array(api.sign("sha256", data, importPrivateKey(privateKey, "prime256v1"))),

    verifyEs256(publicKey, data, signature) {
      if (signature.length !== 64) return false
      const key = importPublicKey(publicKey)
      return api.verify("sha256", data, { key, dsaEncoding: "ieee-p1363" }, signature)
    },

    signEd25519: (privateKey, data) =>
      toUint8Array(api.sign(null, data, importPrivateKey(privateKey, "ed25519"))),
  }
}

/** Returns a plain view of a `Buffer`, whose `slice` and `toString` behave differently. */
function toUint8Array(buffer: Uint8Array): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength)
}

function deriveKey(startDerivation: (callback: KeyCallback) => void): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    startDerivation((error, key) => {
      if (key) resolve(toUint8Array(key))
      else reject(error ?? new Error("Key derivation returned no key"))
    })
  })
}
