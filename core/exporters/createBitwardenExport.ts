import { COSE_ES256, type Login, type Passkey } from "@core/vault/model"

import { encodeCredentialId, ITEM_TYPE_LOGIN, ITEM_TYPE_NOTE } from "./bitwardenFormat"
import { createItemExtension } from "./createItemExtension"
import { formatTotpUri } from "./formatOtpUri"
import type { ItemGroup } from "./groupItems"

export function createBitwardenExport(groups: ItemGroup[]): object {
  return { encrypted: false, folders: [], items: groups.map(createItem) }
}

function createItem(group: ItemGroup): object {
  const { item } = group
  return {
    id: item.id,
    organizationId: null,
    folderId: null,
    collectionIds: null,
    name: item.title,
    favorite: item.favorite,
    reprompt: 0,
    creationDate: item.createdAt,
    revisionDate: item.updatedAt,
    ...createTypeMembers(group),
    extensions: [createItemExtension(group)],
  }
}

function createTypeMembers({ item, passkeys }: ItemGroup): object {
  const fido2Credentials = passkeys.map(createCredential)
  switch (item.type) {
    case "login":
      return createLoginMembers(item, fido2Credentials)
    case "passkey": {
      const uris = [createUri(`https://${item.rpId}`)]
      return { type: ITEM_TYPE_LOGIN, login: { username: item.userName, uris, fido2Credentials } }
    }
    case "note":
      return { type: ITEM_TYPE_NOTE, notes: item.body, secureNote: { type: 0 } }
  }
}

function createLoginMembers(login: Login, fido2Credentials: object[]): object {
  return {
    type: ITEM_TYPE_LOGIN,
    notes: login.notes,
    login: {
      username: login.username,
      password: login.password,
      totp: login.totp && formatTotpUri(login.totp),
      uris: [
        ...login.websites.map((host) => createUri(`https://${host}`)),
        ...login.appPackages.map(({ packageName }) => createUri(`androidapp://${packageName}`)),
      ],
      fido2Credentials,
    },
    passwordHistory: login.history
      .filter((entry) => entry.kind === "password")
      .map(({ password, replacedAt }) => ({ password, lastUsedDate: replacedAt })),
  }
}

function createUri(uri: string): object {
  return { match: null, uri }
}

function createCredential(passkey: Passkey): object {
  const isEs256 = passkey.algorithm === COSE_ES256
  return {
    credentialId: encodeCredentialId(passkey.credentialId),
    keyType: "public-key",
    keyAlgorithm: isEs256 ? "ECDSA" : "EdDSA",
    keyCurve: isEs256 ? "P-256" : "Ed25519",
    keyValue: passkey.privateKey,
    rpId: passkey.rpId,
    rpName: passkey.title,
    userHandle: passkey.userHandle,
    userName: passkey.userName,
    userDisplayName: passkey.userDisplayName,
    counter: String(passkey.signCount),
    discoverable: "true",
    creationDate: passkey.createdAt,
  }
}
