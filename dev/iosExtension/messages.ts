// The messages between Node and the `jsc` shell: one line of JSON each, with byte arrays in files.

export type Message =
  { kind: "call"; methodName: string; parameters: unknown[] } | { kind: "return"; value?: unknown }

export interface MessageFiles {
  readBytes: (filename: string) => Uint8Array
  writeBytes: (filename: string, bytes: Uint8Array) => void
}

export function encodeMessage(message: Message, files: MessageFiles): string {
  let fileCount = 0
  const json = JSON.stringify(message, (_key, value: unknown) => {
    if (!(value instanceof Uint8Array)) return value
    const filename = `bytes-${fileCount++}`
    files.writeBytes(filename, value)
    return { filename }
  })
  // The shell reads its input as Latin-1.
  return encodeURIComponent(json)
}

export function decodeMessage(line: string, files: MessageFiles): Message {
  return JSON.parse(decodeURIComponent(line), (_key, value: { filename?: string } | null) =>
    value?.filename === undefined ? value : files.readBytes(value.filename)
  ) as Message
}

export function callMethod(target: object, methodName: string, parameters: unknown[]): unknown {
  const method = Reflect.get(target, methodName) as (...parameters: unknown[]) => unknown
  return method.apply(target, parameters)
}
