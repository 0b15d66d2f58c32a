// Lenient accessors. Exports omit members, set them to null and change their types between
// versions, and one such member must not cost the rest of its entry.

export type JsonObject = Record<string, unknown>

export function isObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value)
}

export function toObject(value: unknown): JsonObject {
  return isObject(value) ? value : {}
}

export function toArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : []
}

export function toObjects(value: unknown): JsonObject[] {
  return toArray(value).filter(isObject)
}

/** Returns "" for anything but a string, a number or a boolean. */
export function toText(value: unknown): string {
  if (typeof value === "string") return value
  return typeof value === "number" || typeof value === "boolean" ? String(value) : ""
}

export function toTexts(value: unknown): string[] {
  return toArray(value).map(toText)
}

/** Maps the id of each object in `list`, such as a folder, to its `name`. */
export function indexNames(list: unknown, idMember: string): Map<string, string> {
  return new Map(toObjects(list).map((object) => [toText(object[idMember]), toText(object.name)]))
}
