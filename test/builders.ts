import { randomUUID } from "node:crypto"

import { encodeBase64Url } from "@core/crypto/bytes"
import { createEmptyVault } from "@core/vault/createEmptyVault"
import { createLogin, createNote, createPasskey } from "@core/vault/items"
import {
  COSE_ES256,
  type Login,
  type Note,
  type Passkey,
  type Settings,
  type TotpSecret,
  type Vault,
} from "@core/vault/model"
import { nodeCrypto } from "@dev/nodeCrypto"

export const CREATED_AT = "2026-01-01T00:00:00.000Z"
export const NOW = "2027-01-01T00:00:00.000Z"

export function buildLogin(fields: Partial<Login> = {}) {
  return createLogin({
    id: randomUUID(),
    createdAt: CREATED_AT,
    title: "Mail",
    username: "ann",
    password: "correct-horse-7",
    websites: ["mail.example"],
    ...fields,
  })
}

export function buildNote(fields: Partial<Note> = {}) {
  return createNote({
    id: randomUUID(),
    createdAt: CREATED_AT,
    title: "Wi-Fi",
    body: "moss",
    ...fields,
  })
}

export function buildPasskey(fields: Partial<Passkey> = {}) {
  return createPasskey({
    id: randomUUID(),
    createdAt: CREATED_AT,
    title: "Shop",
    rpId: "shop.example",
    credentialId: encodeBase64Url(nodeCrypto.getRandomBytes(16)),
    userHandle: encodeBase64Url(nodeCrypto.getRandomBytes(16)),
    userName: "ann",
    userDisplayName: "Ann",
    privateKey: encodeBase64Url(nodeCrypto.generateP256PrivateKey()),
    algorithm: COSE_ES256,
    signCount: 0,
    backupEligible: true,
    prfSecret: null,
    ...fields,
  })
}

export function buildTotp(fields: Partial<TotpSecret> = {}): TotpSecret {
  return {
    secret: "JBSWY3DPEHPK3PXP",
    algorithm: "SHA1",
    digits: 6,
    period: 30,
    issuer: "Ex",
    label: "ann",
    ...fields,
  }
}

export function buildVault(fields: Partial<Vault> = {}): Vault {
  return { ...createEmptyVault(), ...fields }
}

export function buildSettings(fields: Partial<Settings> = {}): Settings {
  return { ...createEmptyVault().settings, ...fields }
}
