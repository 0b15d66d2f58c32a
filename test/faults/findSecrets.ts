/** Returns the `secrets` that are reachable from `root`. Bytes are compared in hexadecimal. */
export function findSecrets(root: object, secrets: string[]) {
  const texts: string[] = []
  // A `Set` also iterates over the values that are added during the loop.
  const values = new Set<unknown>([root])
  for (const value of values) {
    if (typeof value === "string") texts.push(value)
    else if (ArrayBuffer.isView(value)) texts.push(Buffer.from(value).toString("hex"))
    else if (typeof value === "object" && value !== null) {
      listMembers(value).forEach((member) => values.add(member))
    }
  }
  return secrets.filter((secret) => texts.some((text) => text.includes(secret)))
}

/** Includes symbol keys, under which MobX keeps observable and computed values. */
function listMembers(value: object) {
  if (value instanceof Map || value instanceof Set) return [...value]
  return Reflect.ownKeys(value).map((key) => Object.getOwnPropertyDescriptor(value, key).value)
}
