// The `data.json` member of a Proton Pass archive.

import {
  FIELD_NAMES,
  flattenObject,
  omitDefaultVaultName,
} from "@core/importers/entries/customFields"
import type { CustomField, ImportEntry } from "@core/importers/entries/ImportEntry"
import type { Importer } from "@core/importers/Importer"
import {
  indexNames,
  isObject,
  type JsonObject,
  toObject,
  toObjects,
  toText,
  toTexts,
} from "@core/importers/input/json"
import { parseTime } from "@core/importers/input/parseTime"
import { mapRecords } from "@core/importers/progress"

import { readAutofillUrls } from "./readAutofillUrls"
import { readProtonPasskey } from "./readProtonPasskey"

const STATE_TRASHED = 2

export const protonPassImporter: Importer = {
  canRead: ({ json }) => isObject(json.vaults),

  async readEntries({ json }, { onProgress }) {
    const records = toObjects(Object.values(toObject(json.vaults))).flatMap((vault) => {
      const vaultName = omitDefaultVaultName(toText(vault.name))
      const folderNames = indexNames(vault.folders, "folderId")
      return toObjects(vault.items).map((item) => ({
        item,
        folderName: [vaultName, folderNames.get(toText(item.folderId))].filter(Boolean).join("/"),
      }))
    })
    const entries = await mapRecords(records, onProgress, ({ item, folderName }) =>
      readItem(item, folderName)
    )
    return { format: "protonPassJson", entries }
  },
}

function readItem(item: JsonObject, folderName: string): ImportEntry {
  const data = toObject(item.data)
  const metadata = toObject(data.metadata)
  const content = toObject(data.content)
  const typeEntry = data.type === "login" ? readLogin(content) : readOtherType(data.type, content)
  const extraFields = collectExtraFields(data.extraFields, content)
  const androidApps = toObject(toObject(data.platformSpecific).android).allowedApps

  return {
    ...typeEntry,
    title: toText(metadata.name),
    notes: toText(metadata.note),
    otpInputs: [content, ...extraFields.map((field) => toObject(field.data))].map(({ totpUri }) =>
      toText(totpUri)
    ),
    fields: [
      { name: FIELD_NAMES.email, value: toText(item.aliasEmail) },
      ...(typeEntry.fields ?? []),
      ...extraFields.map(readExtraField),
      { name: FIELD_NAMES.folder, value: folderName },
    ],
    appPackages: toObjects(androidApps).map(({ packageName }) => ({
      packageName: toText(packageName),
      certificateHash: null,
    })),
    attachmentNames: toTexts(item.files),
    favorite: item.pinned === true,
    createdAt: parseTime(item.createTime),
    updatedAt: parseTime(item.modifyTime),
    skipReason: item.state === STATE_TRASHED ? "trashed" : undefined,
  }
}

function readLogin(content: JsonObject): Partial<ImportEntry> {
  // Version 1.18 split `username` into `itemUsername` and `itemEmail`.
  const username = toText(content.itemUsername) || toText(content.username)
  const email = toText(content.itemEmail)
  return {
    type: "login",
    username: username || email,
    password: toText(content.password),
    ...readAutofillUrls(toTexts(content.urls), content.autofillUrls),
    passkeys: toObjects(content.passkeys).map(readProtonPasskey),
    fields: username ? [{ name: FIELD_NAMES.email, value: email }] : [],
  }
}

function readOtherType(type: unknown, content: JsonObject): Partial<ImportEntry> {
  // Arrays hold the extra fields, and numbers are enum values that mean nothing to a reader.
  const members = Object.entries(content).filter(
    ([, value]) => !Array.isArray(value) && typeof value !== "number"
  )
  return {
    type: type === "note" ? "note" : "other",
    fields: flattenObject(Object.fromEntries(members)),
  }
}

/** Identities and custom items have further lists of fields, and of sections, in `content`. */
function collectExtraFields(extraFields: unknown, content: JsonObject): JsonObject[] {
  return [...Object.values(content), extraFields]
    .flatMap(toObjects)
    .flatMap((object) => ("sectionFields" in object ? toObjects(object.sectionFields) : [object]))
    .filter((object) => "fieldName" in object)
}

function readExtraField(field: JsonObject): CustomField {
  const { content, timestamp } = toObject(field.data)
  return { name: toText(field.fieldName), value: toText(content ?? timestamp) }
}
