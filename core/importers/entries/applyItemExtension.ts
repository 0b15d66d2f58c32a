import { ITEM_EXTENSION_NAME } from "@core/exporters/createItemExtension"

import { type JsonObject, toObject, toObjects, toText } from "../input/json"
import { parseTime } from "../input/parseTime"
import type { EntryMetadata, ImportEntry, PasskeyEntry } from "./ImportEntry"

/** Restores what `createItemExtension` added to an item of Fernkey's own export. */
export function applyItemExtension(entry: ImportEntry, extensions: unknown): ImportEntry {
  const extension = toObjects(extensions).find(({ name }) => name === ITEM_EXTENSION_NAME)
  if (!extension) return entry

  const passkeyDetails = new Map(
    toObjects(extension.passkeys).map((details) => [details.credentialId, details])
  )
  const passkeys = entry.passkeys?.map((passkey) => {
    const details = passkeyDetails.get(passkey.credentialId)
    return details ? applyPasskeyDetails(passkey, details) : passkey
  })
  // Its username and address only repeat those of the passkey, for apps that need a login.
  if (extension.type === "passkey" && !entry.password) {
    return { ...entry, type: undefined, username: "", urls: [], passkeys }
  }

  const login = toObject(extension.login)
  return {
    ...entry,
    ...readTimes(extension),
    passkeys,
    appPackages: toObjects(login.appPackages).map(({ packageName, certificateHash }) => ({
      packageName: toText(packageName),
      certificateHash: toText(certificateHash) || null,
    })),
    history: toObjects(login.history).map(({ kind, value, replacedAt }) => ({
      kind: kind === "totp" ? "totp" : "password",
      value: toText(value),
      replacedAt: parseTime(replacedAt),
    })),
  }
}

function applyPasskeyDetails(passkey: PasskeyEntry, details: JsonObject): PasskeyEntry {
  return {
    ...passkey,
    ...readTimes(details),
    title: toText(details.title),
    favorite: details.favorite === true,
    backupEligible: details.backupEligible !== false,
    prfSecret: toText(details.prfSecret),
  }
}

function readTimes({ createdAt, updatedAt, lastUsedAt }: JsonObject): EntryMetadata {
  return {
    createdAt: parseTime(createdAt),
    updatedAt: parseTime(updatedAt),
    lastUsedAt: parseTime(lastUsedAt),
  }
}
