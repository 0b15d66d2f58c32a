import {
  CONTINUATION_MEMBER,
  decodeCredentialId,
  ITEM_TYPE_LOGIN,
  ITEM_TYPE_NOTE,
} from "@core/exporters/bitwardenFormat"
import { applyItemExtension } from "@core/importers/entries/applyItemExtension"
import { FIELD_NAMES, flattenObject } from "@core/importers/entries/customFields"
import type { CustomField, ImportEntry, PasskeyEntry } from "@core/importers/entries/ImportEntry"
import type { Importer } from "@core/importers/Importer"
import { ImportError } from "@core/importers/ImportError"
import {
  indexNames,
  isObject,
  type JsonObject,
  toArray,
  toObject,
  toObjects,
  toText,
  toTexts,
} from "@core/importers/input/json"
import { parseTime } from "@core/importers/input/parseTime"
import { mapRecords } from "@core/importers/progress"
import { hasSetupCodeScheme } from "@core/totp/parseTotpInput"

import { decryptBitwardenExport } from "./decryptBitwardenExport"

const ENTRY_TYPES = new Map<unknown, ImportEntry["type"]>([
  [ITEM_TYPE_LOGIN, "login"],
  [ITEM_TYPE_NOTE, "note"],
])
/** The match types "regular expression" and "never". */
const EXCLUDED_MATCH_TYPES: unknown[] = [4, 5]

export const bitwardenImporter: Importer = {
  canRead: ({ json }) =>
    "encKeyValidation_DO_NOT_EDIT" in json ||
    (Array.isArray(json.items) && "encrypted" in json) ||
    toObjects(json.items).some((item) => "login" in item || "secureNote" in item),

  async readEntries({ json }, context) {
    const contents = json.encrypted === true ? await decryptBitwardenExport(json, context) : json
    if (!Array.isArray(contents.items)) throw new ImportError("damaged")

    const folders = toArray(contents.folders).concat(toArray(contents.collections))
    const folderNames = indexNames(folders, "id")
    const items = joinContinuations(toObjects(contents.items))
    const entries = await mapRecords(items, context.onProgress, (item) =>
      applyItemExtension(readItem(item, folderNames), item.extensions)
    )
    return { format: "bitwardenJson", entries }
  },
}

/** Restores the long notes that Fernkey's own export has split. */
function joinContinuations(items: JsonObject[]): JsonObject[] {
  const joinedItems: JsonObject[] = []
  for (const item of items) {
    const previousItem = joinedItems[joinedItems.length - 1]
    if (previousItem && item[CONTINUATION_MEMBER] === true) {
      previousItem.notes = toText(previousItem.notes) + toText(item.notes)
    } else {
      joinedItems.push(item)
    }
  }
  return joinedItems
}

function readItem(item: JsonObject, folderNames: Map<string, string>): ImportEntry {
  const login = toObject(item.login)
  const uris = toObjects(login.uris)
  const folderIds = [toText(item.folderId), ...toTexts(item.collectionIds)]
  const folderName = folderIds.flatMap((id) => folderNames.get(id) ?? []).join(", ")
  const customFields = toObjects(item.fields).map(readCustomField)
  const type = ENTRY_TYPES.get(Number(toText(item.type))) ?? "other"
  const notes = toText(item.notes)
  // Locker uses this format too, and writes the setup URI of a standalone code as its notes.
  const isLockerCode = type === "other" && hasSetupCodeScheme(notes)

  return {
    type,
    title: toText(item.name),
    username: toText(login.username),
    password: toText(login.password),
    urls: uris.map(({ uri }) => toText(uri)),
    excludedUrls: uris.filter(isExcludedUri).map(({ uri }) => toText(uri)),
    otpInputs: [isLockerCode ? notes : toText(login.totp)].concat(
      customFields.map(({ value }) => value).filter(hasSetupCodeScheme)
    ),
    notes: isLockerCode ? "" : notes,
    fields: [
      ...readTypeFields(item),
      ...customFields,
      { name: FIELD_NAMES.folder, value: folderName },
    ],
    passkeys: toObjects(login.fido2Credentials).map(readPasskey),
    history: toObjects(item.passwordHistory).map(({ password, lastUsedDate }) => ({
      kind: "password",
      value: toText(password),
      replacedAt: parseTime(lastUsedDate),
    })),
    favorite: item.favorite === true,
    createdAt: parseTime(item.creationDate),
    updatedAt: parseTime(item.revisionDate),
    skipReason: item.deletedDate ? "trashed" : undefined,
  }
}

function isExcludedUri({ match }: JsonObject): boolean {
  return EXCLUDED_MATCH_TYPES.includes(match)
}

function readCustomField({ name, value }: JsonObject): CustomField {
  return { name: toText(name), value: toText(value) }
}

/** Each item type has an object member of its own: `card`, `identity`, `sshKey` and so on. */
function readTypeFields(item: JsonObject): CustomField[] {
  return Object.keys(item)
    .filter((name) => isObject(item[name]) && name !== "login" && name !== "secureNote")
    .flatMap((name) => flattenObject(toObject(item[name])))
}

function readPasskey(credential: JsonObject): PasskeyEntry {
  return {
    rpId: toText(credential.rpId),
    credentialId: decodeCredentialId(toText(credential.credentialId)),
    userHandle: toText(credential.userHandle),
    userName: toText(credential.userName),
    userDisplayName: toText(credential.userDisplayName),
    privateKey: toText(credential.keyValue),
    signCount: Number(toText(credential.counter)),
    // Only Locker writes this member.
    prfSecret: toText(credential.prfKey),
    createdAt: parseTime(credential.creationDate),
  }
}
