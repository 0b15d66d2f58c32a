import { base32nopad } from "@scure/base"
import { subDays } from "date-fns/subDays"

import { encodeBase64Url } from "@core/crypto/bytes"
import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import { generateUuid } from "@core/crypto/uuid"
import { generatePassword } from "@core/passwords/generatePassword"
import { createEmptyVault } from "@core/vault/createEmptyVault"
import { createLogin, createNote, createPasskey } from "@core/vault/items"
import {
  COSE_ES256,
  type Login,
  type Passkey,
  type TotpSecret,
  type VaultItem,
} from "@core/vault/model"

import { SAMPLE_LOGINS, SAMPLE_NOTES } from "./sampleData"

export function createSampleItems(crypto: CryptoProvider): VaultItem[] {
  const { generator } = createEmptyVault().settings

  const loginsAndPasskeys = SAMPLE_LOGINS.flatMap((sample, index) => {
    const { website, hasTotp, hasPasskey, ...fields } = sample
    const createdAt = getPastTimestamp(14 + index * 9)
    const login = createLogin({
      id: generateUuid(crypto),
      createdAt,
      password: generatePassword(crypto, generator),
      websites: [website],
      totp: hasTotp ? createTotp(crypto, fields.title, fields.username) : null,
      history: fields.favorite
        ? [{ kind: "password", password: "Sunflower2019!", replacedAt: createdAt }]
        : [],
      ...fields,
    })
    return hasPasskey ? [login, createAttachedPasskey(crypto, login, website)] : [login]
  })

  const notes = SAMPLE_NOTES.map((fields, index) =>
    createNote({ id: generateUuid(crypto), createdAt: getPastTimestamp(3 + index * 40), ...fields })
  )
  return [...loginsAndPasskeys, ...notes]
}

function getPastTimestamp(dayCount: number): string {
  return subDays(Date.now(), dayCount).toISOString()
}

function createTotp(crypto: CryptoProvider, issuer: string, label: string): TotpSecret {
  const secret = base32nopad.encode(crypto.getRandomBytes(20))
  return { secret, algorithm: "SHA1", digits: 6, period: 30, issuer, label }
}

function createAttachedPasskey(crypto: CryptoProvider, login: Login, rpId: string): Passkey {
  return createPasskey({
    id: generateUuid(crypto),
    title: login.title,
    createdAt: login.createdAt,
    lastUsedAt: getPastTimestamp(1),
    loginId: login.id,
    rpId,
    credentialId: encodeBase64Url(crypto.getRandomBytes(16)),
    userHandle: encodeBase64Url(crypto.getRandomBytes(16)),
    userName: login.username,
    userDisplayName: "Ann Rivera",
    privateKey: encodeBase64Url(crypto.generateP256PrivateKey()),
    algorithm: COSE_ES256,
    signCount: 0,
    backupEligible: true,
    prfSecret: null,
  })
}
