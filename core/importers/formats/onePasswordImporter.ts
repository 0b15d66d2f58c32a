// The `export.data` member of a 1PUX archive.

import { FIELD_NAMES, flattenObject, omitDefaultVaultName } from "../entries/customFields"
import type { CustomField, ImportEntry } from "../entries/ImportEntry"
import type { Importer } from "../Importer"
import { isObject, type JsonObject, toObject, toObjects, toText, toTexts } from "../input/json"
import { parseTime } from "../input/parseTime"
import { mapRecords } from "../progress"

const ENTRY_TYPES_BY_CATEGORY = new Map<unknown, ImportEntry["type"]>([
  ["001", "login"],
  ["003", "note"],
  // A password without a username.
  ["005", "login"],
])

export const onePasswordImporter: Importer = {
  canRead: ({ json }) => toObjects(json.accounts).some((account) => "vaults" in account),

  async readEntries({ json }, { onProgress }) {
    const vaults = toObjects(json.accounts).flatMap((account) => toObjects(account.vaults))
    const records = vaults.flatMap((vault) => {
      const folderName = omitDefaultVaultName(toText(toObject(vault.attrs).name))
      // Early versions of the format wrap each item in another object.
      return toObjects(vault.items).map((item) => ({
        item: toObject(item.item ?? item),
        folderName,
      }))
    })
    const entries = await mapRecords(records, onProgress, ({ item, folderName }) =>
      readItem(item, folderName)
    )
    return { format: "onePassword1pux", entries }
  },
}

function readItem(item: JsonObject, folderName: string): ImportEntry {
  const overview = toObject(item.overview)
  const details = toObject(item.details)
  const formFields = toObjects(details.loginFields).filter(({ value }) => value)
  const usernameField = formFields.find(({ designation }) => designation === "username")
  const passwordField = formFields.find(({ designation }) => designation === "password")
  const sectionFields = toObjects(details.sections).flatMap(readSectionFields)
  const files = [details.documentAttributes, ...sectionFields.map(({ value }) => value.file)]
  const urlRecords = toObjects(overview.urls)
  const urls = [overview.url, ...urlRecords.map(({ url }) => url)].map(toText)

  return {
    type: ENTRY_TYPES_BY_CATEGORY.get(item.categoryUuid) ?? "other",
    title: toText(overview.title),
    username: toText(usernameField?.value),
    password: toText(passwordField?.value ?? details.password),
    urls: [...new Set(urls)],
    excludedUrls: urlRecords.filter(({ mode }) => mode === "never").map(({ url }) => toText(url)),
    otpInputs: sectionFields.map(({ value }) => toText(value.totp)),
    notes: toText(details.notesPlain),
    fields: [
      ...formFields
        .filter((field) => field !== usernameField && field !== passwordField)
        .map(({ name, value }) => ({ name: toText(name), value: toText(value) })),
      ...sectionFields.flatMap(({ name, value }) => readTypedValue(name, value)),
      { name: FIELD_NAMES.tags, value: toTexts(overview.tags).join(", ") },
      { name: FIELD_NAMES.folder, value: folderName },
    ],
    history: toObjects(details.passwordHistory).map(({ value, time }) => ({
      kind: "password",
      value: toText(value),
      replacedAt: parseTime(time),
    })),
    attachmentNames: toObjects(files).map(({ fileName }) => toText(fileName)),
    favorite: Number(toText(item.favIndex)) > 0,
    createdAt: parseTime(item.createdAt),
    updatedAt: parseTime(item.updatedAt),
    skipReason: item.trashed === true || item.state === "trashed" ? "trashed" : undefined,
  }
}

function readSectionFields(section: JsonObject): { name: string; value: JsonObject }[] {
  return toObjects(section.fields).map((field) => ({
    name: [section.title, field.title].map(toText).filter(Boolean).join(" / "),
    value: toObject(field.value),
  }))
}

/** `typedValue` has one member, whose name is the type of the value. */
function readTypedValue(name: string, typedValue: JsonObject): CustomField[] {
  return Object.entries(typedValue).flatMap(([type, value]) => {
    if (type === "totp" || type === "file") return []
    if (!isObject(value)) return [{ name, value: formatScalar(type, value) }]
    if (type === "email") return [{ name, value: toText(value.email_address) }]
    return flattenObject(value)
  })
}

function formatScalar(type: string, value: unknown): string {
  if (type === "monthYear") return toText(value).replace(/^(\d{4})(\d\d)$/, "$1-$2")
  if (type !== "date" || typeof value !== "number") return toText(value)
  const date = new Date(value * 1000)
  return Number.isNaN(date.getTime()) ? toText(value) : date.toISOString().slice(0, 10)
}
