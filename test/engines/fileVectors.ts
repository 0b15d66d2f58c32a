import { generateKeyPairSync } from "node:crypto"
import { bytesToHex } from "@noble/ciphers/utils.js"

import { encryptBackup } from "@core/backup/backupEncryption"
import { readExportFile } from "@core/importers/readExportFile"
import { nodeCrypto } from "@dev/nodeCrypto"
import { createSampleLogins } from "@dev/sampleExports/createSampleLogins"
import { SAMPLE_WRITERS } from "@dev/sampleExports/sampleWriters"
import { buildNote, buildPasskey, buildVault, NOW } from "@test/builders"
import { decodeJson } from "@test/encoding"
import { encodeProtonPasskey } from "@test/importers/encodeProtonPasskey"
import {
  encryptAegisDatabase,
  encryptBitwardenFile,
  encryptTwoFasServices,
} from "@test/importers/encryptExport"
import { encodeFile } from "@test/importers/importFile"

import { engineCrypto } from "./engineCrypto"
import type { Vector } from "./Vector"

const PASSPHRASE = "moss on the north side"
const logins = createSampleLogins(3)
const items = [...logins, buildPasskey({ loginId: logins[0].id }), buildNote({ body: "🌿 zoë" })]

export async function listBackupVectors(): Promise<Vector[]> {
  const vault = buildVault({ items })
  const crypto = createRecordingCrypto()
  const file = bytesToHex(await encryptBackup(crypto, vault, PASSPHRASE))
  return [
    { name: "backup", call: ["readBackup", file, crypto.derivedKey], expected: vault },
    { name: "backup, wrong key", call: ["readBackup", file, "00".repeat(32)], expected: null },
    { name: "backup, truncated", call: ["readBackup", file.slice(0, 600)], expected: "damaged" },
  ]
}

export function listImporterVectors(): Promise<Vector[]> {
  const { aegis, bitwardenJson, cxf, twoFas } = SAMPLE_WRITERS
  const files = [
    ...Object.entries(SAMPLE_WRITERS).map(([format, writeFile]) => [format, writeFile(logins)]),
    ["bitwardenJson, passkey", bitwardenJson(items)],
    ["cxf, passkey", cxf(items)],
    ["protonPassJson, passkey", buildProtonPasskeyFile()],
    ["aegis, encrypted", encryptAegisDatabase(decodeJson(aegis(logins)).db, PASSPHRASE)],
    [
      "bitwardenJson, encrypted",
      encryptBitwardenFile(decodeJson(bitwardenJson(items)), PASSPHRASE),
    ],
    ["twoFas, encrypted", encryptTwoFasServices(decodeJson(twoFas(logins)).services, PASSPHRASE)],
  ]
  return Promise.all(
    files.map(([name, content]) => createImporterVector(name, encodeFile(content)))
  )
}

/** Expects the result on Node, which the importer's own tests check. */
async function createImporterVector(name: string, bytes: Uint8Array): Promise<Vector> {
  const crypto = createRecordingCrypto()
  const options = { platform: "android", now: NOW, passphrase: PASSPHRASE } as const
  const expected = await readExportFile(bytes, { ...options, crypto })
  if (expected.kind !== "ok" || expected.results.some(({ kind }) => kind === "skipped")) {
    throw new Error(`File "${name}" does not import completely on Node`)
  }
  return { name, call: ["readExportFile", bytesToHex(bytes), crypto.derivedKey, options], expected }
}

/** Has the engine's fixed random bytes, so item ids agree, and records the last derived key. */
function createRecordingCrypto() {
  function recordKey(key: Uint8Array) {
    crypto.derivedKey = bytesToHex(key)
    return key
  }
  const crypto = {
    ...nodeCrypto,
    derivedKey: "",
    getRandomBytes: engineCrypto.getRandomBytes,
    deriveScryptKey: (...parameters) => nodeCrypto.deriveScryptKey(...parameters).then(recordKey),
    derivePbkdf2Key: (...parameters) => nodeCrypto.derivePbkdf2Key(...parameters).then(recordKey),
  }
  return crypto
}

function buildProtonPasskeyFile() {
  const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" })
  const content = { passkeys: [{ content: encodeProtonPasskey(privateKey, 1) }] }
  const item = { data: { type: "login", metadata: { name: "Shop" }, content } }
  return { vaults: { personal: { items: [item] } } }
}
