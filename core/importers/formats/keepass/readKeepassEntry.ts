import { hexToBytes } from "@noble/ciphers/utils.js"
import { base64 } from "@scure/base"

import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import { FIELD_NAMES } from "@core/importers/entries/customFields"
import type { ImportEntry, PasskeyEntry, ReplacedSecret } from "@core/importers/entries/ImportEntry"
import { parseTime } from "@core/importers/input/parseTime"

import { KeepassFields } from "./KeepassFields"
import { findChild, getChildren, getChildText, type XmlElement } from "./parseXml"
import { takeOtpInputs } from "./takeOtpInputs"

export interface KeepassRecord {
  element: XmlElement
  folderName: string
  isTrashed: boolean
}

const ADDITIONAL_URL_FIELD = /^(KP2A_URL(_\d+)?|URL_\d+)$/
const ANDROID_APP_FIELD = /^AndroidApp(_?\d+)?$/
const FIELD_REFERENCE = /^\{REF:([UP])@I:([0-9a-f]{32})\}$/i
const PEM_BOUNDARY = /-----(BEGIN|END) PRIVATE KEY-----/g
/** KDBX 4 writes the seconds since the year 1 as eight little-endian bytes, in base64. */
const BINARY_TIME = /^[A-Za-z0-9+/]{10}A=$/
const SECONDS_BEFORE_UNIX_EPOCH = 62_135_596_800

export function readKeepassEntry(
  { element, folderName, isTrashed }: KeepassRecord,
  elementsById: Map<string, XmlElement>,
  crypto: CryptoProvider
): ImportEntry {
  const fields = new KeepassFields(element)
  const entry: ImportEntry = {
    title: fields.takeValue("Title"),
    username: resolveReference(fields.takeValue("UserName"), elementsById),
    password: resolveReference(fields.takeValue("Password"), elementsById),
    urls: [fields.takeValue("URL"), ...fields.takeMatchingValues(ADDITIONAL_URL_FIELD)],
    appPackages: fields
      .takeMatchingValues(ANDROID_APP_FIELD)
      .map((text) => ({ packageName: text.replace("androidapp://", ""), certificateHash: null })),
    otpInputs: takeOtpInputs(fields, crypto),
    notes: fields.takeValue("Notes"),
    passkeys: takePasskeys(fields),
    history: readPasswordHistory(element),
    attachmentNames: getChildren(element, "Binary").map((binary) => getChildText(binary, "Key")),
    createdAt: readTime(element, "CreationTime"),
    updatedAt: readTime(element, "LastModificationTime"),
    skipReason: isTrashed ? "trashed" : undefined,
  }
  entry.fields = [
    ...fields.getRemainingFields(),
    { name: FIELD_NAMES.tags, value: getChildText(element, "Tags") },
    { name: FIELD_NAMES.folder, value: folderName },
  ]
  return entry
}

/** A cloned entry refers to the username and password of its original. */
function resolveReference(value: string, elementsById: Map<string, XmlElement>): string {
  const [, fieldCode, id] = FIELD_REFERENCE.exec(value) ?? []
  const original = id && elementsById.get(base64.encode(hexToBytes(id)))
  if (!original) return value
  return new KeepassFields(original).getValue(
    fieldCode?.toUpperCase() === "U" ? "UserName" : "Password"
  )
}

function takePasskeys(fields: KeepassFields): PasskeyEntry[] {
  const pem = fields.takeValue("KPEX_PASSKEY_PRIVATE_KEY_PEM")
  if (pem === "") return []

  // In each pair, the first name is Strongbox's.
  const userName = fields.takeValue("KPXC_PASSKEY_USERNAME", "KPEX_PASSKEY_USERNAME")
  const credentialId = fields.takeValue(
    "KPEX_PASSKEY_GENERATED_USER_ID",
    "KPEX_PASSKEY_CREDENTIAL_ID"
  )
  // KeePassXC treats a missing flag as set.
  const backupFlag = fields.takeValue("KPEX_PASSKEY_FLAG_BE", "KPEX_PASSKEY_FLAG_BS")
  return [
    {
      rpId: fields.takeValue("KPEX_PASSKEY_RELYING_PARTY"),
      credentialId,
      userHandle: fields.takeValue("KPEX_PASSKEY_USER_HANDLE"),
      userName,
      userDisplayName: userName,
      privateKey: pem.replace(PEM_BOUNDARY, ""),
      backupEligible: !/^(0|false)$/i.test(backupFlag),
    },
  ]
}

/** `History` holds the earlier versions of the whole entry, oldest first. */
function readPasswordHistory(element: XmlElement): ReplacedSecret[] {
  const versions = getChildren(findChild(element, "History"), "Entry")
  return versions.flatMap((version, index) => {
    const nextVersion = versions[index + 1] ?? element
    const value = new KeepassFields(version).getValue("Password")
    if (value === new KeepassFields(nextVersion).getValue("Password")) return []
    return { kind: "password", value, replacedAt: readTime(nextVersion, "LastModificationTime") }
  })
}

function readTime(element: XmlElement, name: string): number {
  const text = getChildText(findChild(element, "Times"), name)
  if (!BINARY_TIME.test(text)) return parseTime(text)
  const seconds = base64.decode(text).reduceRight((sum, byte) => sum * 256 + byte, 0)
  return (seconds - SECONDS_BEFORE_UNIX_EPOCH) * 1000
}
