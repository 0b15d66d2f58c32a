// Encrypts files as other apps do, on `node:crypto` alone.

import { createCipheriv, createHmac, pbkdf2Sync, randomBytes, scryptSync } from "node:crypto"

function encryptAesGcm(key: Buffer, plaintext: Buffer | string) {
  const nonce = randomBytes(12)
  const cipher = createCipheriv("aes-256-gcm", key, nonce)
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()])
  return { nonce, ciphertext, tag: cipher.getAuthTag() }
}

export function encryptBitwardenFile(file: object, passphrase: string) {
  const salt = randomBytes(16).toString("base64")
  const key = pbkdf2Sync(passphrase, salt, 5000, 32, "sha256")
  const expandKey = (info) => createHmac("sha256", key).update(`${info}\x01`).digest()

  function encryptText(text: string) {
    const iv = randomBytes(16)
    const cipher = createCipheriv("aes-256-cbc", expandKey("enc"), iv)
    const ciphertext = Buffer.concat([cipher.update(text), cipher.final()])
    const mac = createHmac("sha256", expandKey("mac")).update(iv).update(ciphertext).digest()
    return `2.${[iv, ciphertext, mac].map((part) => part.toString("base64")).join("|")}`
  }

  return {
    encrypted: true,
    passwordProtected: true,
    salt,
    kdfType: 0,
    kdfIterations: 5000,
    encKeyValidation_DO_NOT_EDIT: encryptText("validation"),
    data: encryptText(JSON.stringify(file)),
  }
}

export function encryptAegisDatabase(database: object, passphrase: string) {
  const formatParameters = ({ nonce, tag }) => ({
    nonce: nonce.toString("hex"),
    tag: tag.toString("hex"),
  })
  const [masterKey, salt] = [randomBytes(32), randomBytes(32)]
  const wrappedKey = encryptAesGcm(scryptSync(passphrase, salt, 32, { N: 2 ** 14 }), masterKey)
  const content = encryptAesGcm(masterKey, JSON.stringify(database))
  const passwordSlot = {
    type: 1,
    key: wrappedKey.ciphertext.toString("hex"),
    key_params: formatParameters(wrappedKey),
    n: 2 ** 14,
    r: 8,
    p: 1,
    salt: salt.toString("hex"),
  }
  const header = { slots: [passwordSlot], params: formatParameters(content) }
  return { version: 1, header, db: content.ciphertext.toString("base64") }
}

export function encryptTwoFasServices(services: object[], passphrase: string) {
  const salt = randomBytes(256)
  const key = pbkdf2Sync(passphrase, salt, 10_000, 32, "sha256")
  const { nonce, ciphertext, tag } = encryptAesGcm(key, JSON.stringify(services))
  const parts = [Buffer.concat([ciphertext, tag]), salt, nonce]
  const servicesEncrypted = parts.map((part) => part.toString("base64")).join(":")
  return { schemaVersion: 4, services: [], servicesEncrypted }
}
