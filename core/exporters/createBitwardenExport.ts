import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import { generateUuid } from "@core/crypto/uuid"
import { formatContinuationTitle, splitText } from "@core/importers/entries/splitText"
import { formatTotpUri } from "@core/totp/formatOtpUri"
import { COSE_ES256, type Login, type Passkey, type VaultItem } from "@core/vault/model"

import {
  CONTINUATION_MEMBER,
  encodeCredentialId,
  ITEM_TYPE_LOGIN,
  ITEM_TYPE_NOTE,
} from "./bitwardenFormat"
import { createItemExtension } from "./createItemExtension"
import type { ItemGroup } from "./groupItems"

/** Bitwarden refuses the whole file if any notes exceed 10,000 characters once it encrypts them. */
const MAX_NOTES_BYTE_LENGTH = 7439
const NOTE_MEMBERS = { type: ITEM_TYPE_NOTE, secureNote: { type: 0 } }

export function createBitwardenExport(groups: ItemGroup[], crypto: CryptoProvider): object {
  const items = groups.flatMap((group) => createItems(group, crypto))
  return { encrypted: false, folders: [], items }
}

/** Returns the item of `group`, followed by the numbered notes that continue its notes. */
function createItems(group: ItemGroup, crypto: CryptoProvider): object[] {
  const { item } = group
  const [notes, ...continuations] = splitNotes(getNotes(item), crypto)
  return [
    {
      ...createMetadata(item),
      ...createTypeMembers(group),
      notes,
      extensions: [createItemExtension(group)],
    },
    ...continuations.map((text, index) => ({
      ...createMetadata(item),
      ...NOTE_MEMBERS,
      id: generateUuid(crypto),
      name: formatContinuationTitle(item.title, index),
      notes: text,
      [CONTINUATION_MEMBER]: true,
    })),
  ]
}

function getNotes(item: VaultItem): string {
  if (item.type === "passkey") return ""
  return item.type === "login" ? item.notes : item.body
}

function splitNotes(notes: string, crypto: CryptoProvider): string[] {
  const byteLength = crypto.encodeUtf8(notes).length
  if (byteLength <= MAX_NOTES_BYTE_LENGTH) return [notes]
  // A part whose characters take more bytes than the average is split again.
  const maxLength = Math.floor((notes.length * MAX_NOTES_BYTE_LENGTH) / byteLength)
  return splitText(notes, maxLength).flatMap((part) => splitNotes(part, crypto))
}

function createMetadata(item: VaultItem): object {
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
      return NOTE_MEMBERS
  }
}

function createLoginMembers(login: Login, fido2Credentials: object[]): object {
  return {
    type: ITEM_TYPE_LOGIN,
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
