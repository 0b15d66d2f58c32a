import {
  createCipheriv,
  createECDH,
  createPublicKey,
  generateKeyPairSync,
  sign,
  verify,
} from "node:crypto"
import { bytesToHex } from "@noble/ciphers/utils.js"
import { describe, expect, it } from "vitest"

import { nodeCrypto } from "@dev/nodeCrypto"

import { createNobleCrypto } from "./createNobleCrypto"

const { getRandomBytes, encodeUtf8, decodeUtf8 } = nodeCrypto
const nobleCrypto = createNobleCrypto({ getRandomBytes, encodeUtf8, decodeUtf8 })
const message = encodeUtf8("message")
const exportPkcs8 = (key) => new Uint8Array(key.export({ format: "der", type: "pkcs8" }))

describe.each([
  ["Node API", nodeCrypto],
  ["@noble", nobleCrypto],
])("CryptoProvider on the %s implementation", (_name, crypto) => {
  const gcm = { key: new Uint8Array(32), nonce: new Uint8Array(12) }

  it("matches the FIPS 180 SHA-256 vector", () => {
    expect(bytesToHex(crypto.computeSha256(encodeUtf8("abc")))).toBe(
      "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad"
    )
  })

  it("matches test case 14 of the GCM specification", () => {
    expect(bytesToHex(crypto.encryptAesGcm(new Uint8Array(16), gcm))).toBe(
      "cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919"
    )
  })

  it("decrypts its own AES-GCM output", () => {
    const parameters = { ...gcm, associatedData: Uint8Array.of(1) }

    expect(crypto.decryptAesGcm(crypto.encryptAesGcm(message, parameters), parameters)).toEqual(
      message
    )
  })

  it("rejects changed associated data", () => {
    const ciphertext = crypto.encryptAesGcm(message, { ...gcm, associatedData: Uint8Array.of(1) })

    expect(
      crypto.decryptAesGcm(ciphertext, { ...gcm, associatedData: Uint8Array.of(2) })
    ).toBeNull()
  })

  it("rejects a truncated tag", () => {
    const tag = crypto.encryptAesGcm(new Uint8Array(), gcm)

    expect(crypto.decryptAesGcm(tag.slice(0, 12), gcm)).toBeNull()
  })

  it("decrypts AES-CBC from OpenSSL", () => {
    const iv = new Uint8Array(16)
    const cipher = createCipheriv("aes-256-cbc", gcm.key, iv)
    const ciphertext = new Uint8Array([...cipher.update(message), ...cipher.final()])

    expect(crypto.decryptAesCbc(ciphertext, gcm.key, iv)).toEqual(message)
  })

  it("matches the RFC 7914 scrypt vector", async () => {
    const parameters = { salt: encodeUtf8("NaCl"), N: 1024, r: 8, p: 16, keyLength: 16 }

    const key = await crypto.deriveScryptKey(encodeUtf8("password"), parameters)

    expect(bytesToHex(key)).toBe("fdbabe1c9d3472007856e7190d01e9fe")
  })

  it("matches the RFC 6070 PBKDF2 vector", async () => {
    const parameters = {
      salt: encodeUtf8("salt"),
      algorithm: "SHA1",
      iterationCount: 2,
      keyLength: 20,
    }

    const key = await crypto.derivePbkdf2Key(encodeUtf8("password"), parameters)

    expect(bytesToHex(key)).toBe("ea6c014dc72d6f8ccd1ed92ace1d41f0d8de8957")
  })

  it("creates ES256 signatures that OpenSSL verifies", () => {
    const privateKey = crypto.generateP256PrivateKey()
    const key = { key: Buffer.from(privateKey), format: "der", type: "pkcs8" }

    expect(verify("sha256", message, key, crypto.signEs256(privateKey, message))).toBe(true)
  })

  it("verifies an ES256 signature for its own message only", () => {
    const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" })
    const signature = sign("sha256", message, { key: privateKey, dsaEncoding: "ieee-p1363" })
    const publicKey = crypto.getP256PublicKey(exportPkcs8(privateKey))

    expect(crypto.verifyEs256(publicKey, message, signature)).toBe(true)
    expect(crypto.verifyEs256(publicKey, encodeUtf8("other"), signature)).toBe(false)
  })

  it("agrees with OpenSSL on an ECDH secret", () => {
    const peer = createECDH("prime256v1")
    const privateKey = crypto.generateP256PrivateKey()

    const secret = crypto.computeP256SharedSecret(privateKey, peer.generateKeys())

    expect(Buffer.from(secret)).toEqual(peer.computeSecret(crypto.getP256PublicKey(privateKey)))
  })

  it("refuses a public key that is not on the curve", () => {
    const point = new Uint8Array(65).fill(4)

    expect(() => crypto.computeP256SharedSecret(crypto.generateP256PrivateKey(), point)).toThrow()
  })

  it("refuses a private key on another curve", () => {
    const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-384" })

    expect(() => crypto.getP256PublicKey(exportPkcs8(privateKey))).toThrow(TypeError)
  })

  it("creates Ed25519 signatures that OpenSSL verifies", () => {
    const { privateKey } = generateKeyPairSync("ed25519")

    const signature = crypto.signEd25519(exportPkcs8(privateKey), message)

    expect(verify(null, message, createPublicKey(privateKey), signature)).toBe(true)
  })
})
