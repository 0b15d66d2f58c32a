import { readExportFile, type ReadOptions } from "@core/importers/readExportFile"
import { nodeCrypto } from "@dev/nodeCrypto"
import { NOW } from "@test/builders"

/** Bytes, text, or a value to write as JSON. */
type FileContent = Uint8Array | string | object

export function encodeFile(content: FileContent) {
  if (content instanceof Uint8Array) return content
  return nodeCrypto.encodeUtf8(typeof content === "string" ? content : JSON.stringify(content))
}

export function readFile(content: FileContent, options: Partial<ReadOptions> = {}) {
  const defaults = { crypto: nodeCrypto, platform: "android", now: NOW } as const
  return readExportFile(encodeFile(content), { ...defaults, ...options })
}

/** Reads a file that must not be refused. Warnings and skipped entries are `title: reason`. */
export async function importFile(content: FileContent, options?: Partial<ReadOptions>) {
  const contents = await readFile(content, options)
  if (contents.kind !== "ok") throw new Error(`readExportFile refused with ${contents.reason}`)

  const itemResults = contents.results.filter((result) => result.kind === "item")
  return {
    ...contents,
    items: itemResults.map(({ item }) => item),
    warnings: itemResults.flatMap(({ item, warnings }) =>
      warnings.map(({ reason }) => `${item.title}: ${reason}`)
    ),
    skipped: contents.results
      .filter((result) => result.kind === "skipped")
      .map(({ title, reason }) => `${title}: ${reason}`),
  }
}

export function buildBitwardenFile(...items: object[]) {
  return { encrypted: false, items: items.map((item) => ({ type: 1, name: "Mail", ...item })) }
}

export function buildBitwardenPasskey(fields: object = {}) {
  return {
    credentialId: "00010203-0405-0607-0809-0a0b0c0d0e0f",
    keyValue: Buffer.from(nodeCrypto.generateP256PrivateKey()).toString("base64url"),
    rpId: "mail.example",
    userHandle: "AQID",
    userName: "ann",
    counter: "0",
    ...fields,
  }
}
