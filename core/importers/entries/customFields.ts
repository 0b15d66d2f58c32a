import { ImportError } from "../ImportError"
import { isObject, type JsonObject, toText } from "../input/json"
import { MAX_NESTING_DEPTH } from "../limits"
import type { CustomField } from "./ImportEntry"

/** Not translated: they are stored in notes, and a second import must produce the same notes. */
export const FIELD_NAMES = {
  app: "App",
  code: "2FA",
  email: "Email",
  folder: "Folder",
  password: "Password",
  previousValue: "Previous value",
  tags: "Tags",
  title: "Title",
  type: "Type",
  username: "Username",
  website: "Website",
}

/** Turns an identifier such as `cardholderName` or `cc_number` into a label. */
export function formatFieldName(identifier: string): string {
  const words = identifier.replace(/([a-z])([A-Z])/g, "$1 $2").replace(/[_-]/g, " ")
  return words.charAt(0).toUpperCase() + words.slice(1).toLowerCase()
}

/** Returns one field for each scalar in `object`, at any depth, named after its own member. */
export function flattenObject(object: JsonObject, depth = 0): CustomField[] {
  return Object.entries(object).flatMap(([name, value]) => flattenValue(name, value, depth))
}

function flattenValue(name: string, value: unknown, depth: number): CustomField[] {
  if (depth > MAX_NESTING_DEPTH) throw new ImportError("damaged")
  if (isObject(value)) return flattenObject(value, depth + 1)
  if (Array.isArray(value)) return value.flatMap((item) => flattenValue(name, item, depth + 1))
  const text = toText(value)
  return text === "" ? [] : [{ name: formatFieldName(name), value: text }]
}

/** Returns "" for the vault that an account starts with, whose name says nothing about an item. */
export function omitDefaultVaultName(vaultName: string): string {
  return vaultName === "Personal" || vaultName === "Private" ? "" : vaultName
}

/** Appends one `name: value` line for each field that has a value. */
export function appendFields(notes: string, fields: CustomField[]): string {
  const lines = fields
    .filter(({ value }) => value !== "")
    .map(({ name, value }) => (name === "" ? value : `${name}: ${value}`))
    .join("\n")
  return notes === "" || lines === "" ? notes + lines : `${notes}\n\n${lines}`
}
