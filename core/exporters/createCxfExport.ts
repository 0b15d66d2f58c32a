import { encodeBase64Url } from "@core/crypto/bytes"
import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import { canonicalizeBase32 } from "@core/totp/base32"
import type { Login, Passkey, TotpSecret, VaultItem } from "@core/vault/model"

import { createItemExtension } from "./createItemExtension"
import { CXF_VERSION, HMAC_ALGORITHM } from "./cxfFormat"
import type { ItemGroup } from "./groupItems"

const ACCOUNT_ID_LENGTH = 16
const HMAC_SECRET_LENGTH = 32

export function createCxfExport(groups: ItemGroup[], crypto: CryptoProvider, now: string): object {
  const account = {
    id: encodeBase64Url(crypto.getRandomBytes(ACCOUNT_ID_LENGTH)),
    username: "",
    email: "",
    collections: [],
    items: groups.map((group) => createItem(group, crypto)),
  }
  return {
    version: CXF_VERSION,
    exporterRpId: "app.fernkey",
    exporterDisplayName: "Fernkey",
    timestamp: toUnixTime(now),
    accounts: [account],
  }
}

function createItem(group: ItemGroup, crypto: CryptoProvider): object {
  const { item, passkeys } = group
  return {
    id: encodeBase64Url(crypto.encodeUtf8(item.id)),
    title: item.title,
    favorite: item.favorite,
    creationAt: toUnixTime(item.createdAt),
    modifiedAt: toUnixTime(item.updatedAt),
    scope: item.type === "login" ? createScope(item) : undefined,
    credentials: [
      ...createCredentials(item),
      ...passkeys.map((passkey) => createPasskeyCredential(passkey, crypto)),
    ],
    extensions: [createItemExtension(group)],
  }
}

function createScope({ websites, appPackages }: Login): object {
  return {
    urls: websites.map((host) => `https://${host}`),
    androidApps: appPackages.map(({ packageName, certificateHash }) => ({
      bundleId: packageName,
      certificate: certificateHash
        ? { fingerprint: certificateHash, hashAlg: "sha256" }
        : undefined,
    })),
  }
}

function createCredentials(item: VaultItem): object[] {
  if (item.type === "passkey") return []
  if (item.type === "note") return [createNoteCredential(item.body)]

  const credentials: object[] = [
    {
      type: "basic-auth",
      username: { fieldType: "string", value: item.username },
      password: { fieldType: "concealed-string", value: item.password },
    },
  ]
  if (item.totp) credentials.push(createTotpCredential(item.totp))
  if (item.notes) credentials.push(createNoteCredential(item.notes))
  return credentials
}

function createNoteCredential(text: string): object {
  return { type: "note", content: { fieldType: "string", value: text } }
}

function createTotpCredential(totp: TotpSecret): object {
  return {
    type: "totp",
    secret: canonicalizeBase32(totp.secret),
    algorithm: totp.algorithm.toLowerCase(),
    digits: totp.digits,
    period: totp.period,
    issuer: totp.issuer,
    username: totp.label,
  }
}

function createPasskeyCredential(passkey: Passkey, crypto: CryptoProvider): object {
  return {
    type: "passkey",
    credentialId: passkey.credentialId,
    rpId: passkey.rpId,
    username: passkey.userName,
    userDisplayName: passkey.userDisplayName,
    userHandle: passkey.userHandle,
    key: passkey.privateKey,
    fido2Extensions: passkey.prfSecret ? createPrfExtension(passkey.prfSecret, crypto) : undefined,
  }
}

/** Fernkey always verifies the user, so no site has seen an output of the second secret. */
function createPrfExtension(prfSecret: string, crypto: CryptoProvider): object {
  const credWithoutUV = encodeBase64Url(crypto.getRandomBytes(HMAC_SECRET_LENGTH))
  return { hmacCredentials: { algorithm: HMAC_ALGORITHM, credWithUV: prfSecret, credWithoutUV } }
}

function toUnixTime(timestamp: string): number {
  return Math.floor(Date.parse(timestamp) / 1000)
}
