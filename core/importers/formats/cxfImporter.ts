// The FIDO Alliance's Credential Exchange Format, version 1.

import { CXF_VERSION, HMAC_ALGORITHM } from "@core/exporters/cxfFormat"
import { formatOtpUri } from "@core/totp/formatOtpUri"
import { hasSetupCodeScheme } from "@core/totp/parseTotpInput"
import type { AppPackage } from "@core/vault/model"

import { applyItemExtension } from "../entries/applyItemExtension"
import { FIELD_NAMES, flattenObject, formatFieldName } from "../entries/customFields"
import type { CustomField, ImportEntry, PasskeyEntry } from "../entries/ImportEntry"
import type { Importer } from "../Importer"
import { ImportError } from "../ImportError"
import { isObject, type JsonObject, toObject, toObjects, toText, toTexts } from "../input/json"
import { parseTime } from "../input/parseTime"
import { MAX_NESTING_DEPTH } from "../limits"
import { mapRecords } from "../progress"

/** Credential types that have a field of their own in an entry. */
const MAPPED_TYPES: unknown[] = ["file", "note", "passkey", "totp"]

export const cxfImporter: Importer = {
  // Some apps write a single account without the header around it.
  canRead: ({ json }) =>
    "exporterRpId" in json || toObjects(json.accounts ?? [json]).some(isAccount),

  async readEntries({ json }, { onProgress }) {
    const majorVersion = Number(toText(toObject(json.version).major))
    if (majorVersion > CXF_VERSION.major) throw new ImportError("newerVersion")

    const records = toObjects(json.accounts ?? [json]).flatMap((account) => {
      const folderNames = new Map(listFolderAssignments(account.collections, []))
      return toObjects(account.items).map((item) => ({
        item,
        folderName: folderNames.get(item.id) ?? "",
      }))
    })
    const entries = await mapRecords(records, onProgress, ({ item, folderName }) =>
      applyItemExtension(readItem(item, folderName), item.extensions)
    )
    return { format: "cxf", entries }
  },
}

function isAccount(object: JsonObject): boolean {
  if (Array.isArray(object.items) && "email" in object && "collections" in object) return true
  return toObjects(object.items).some((item) => "credentials" in item)
}

/** Returns pairs of an item id and the path of a collection that contains the item. */
function listFolderAssignments(collections: unknown, parentPath: string[]): [unknown, string][] {
  if (parentPath.length > MAX_NESTING_DEPTH) throw new ImportError("damaged")
  return toObjects(collections).flatMap((collection) => {
    const path = [...parentPath, toText(collection.title)]
    const folderName = path.join("/")
    return toObjects(collection.items)
      .map((link): [unknown, string] => [link.item, folderName])
      .concat(listFolderAssignments(collection.subCollections, path))
  })
}

function readItem(item: JsonObject, folderName: string): ImportEntry {
  const credentials = toObjects(item.credentials)
  const getCredentials = (type: string): JsonObject[] =>
    credentials.filter((credential) => credential.type === type)
  const [basicAuth] = getCredentials("basic-auth")
  const otherCredentials = credentials.filter(
    (credential) => credential !== basicAuth && !MAPPED_TYPES.includes(credential.type)
  )
  const otherType = otherCredentials.find(({ type }) => type !== "custom-fields")?.type
  const fields = otherCredentials.flatMap(readCredentialFields)
  const scope = toObject(item.scope)

  return {
    type: getEntryType(credentials, otherType),
    title: toText(item.title) || formatFieldName(toText(otherType)),
    username: readFieldValue((basicAuth ?? getCredentials("totp")[0])?.username),
    password: readFieldValue(basicAuth?.password),
    // Drafts of the format had the addresses in the credential.
    urls: toTexts(scope.urls ?? basicAuth?.urls),
    appPackages: toObjects(scope.androidApps).map(readAndroidApp),
    // 1Password exports its setup URIs as custom fields.
    otpInputs: getCredentials("totp")
      .map(readTotp)
      .concat(fields.map(({ value }) => value).filter(hasSetupCodeScheme)),
    notes: getCredentials("note")
      .map(({ content }) => readFieldValue(content))
      .join("\n\n"),
    fields: [
      ...fields,
      { name: FIELD_NAMES.tags, value: toTexts(item.tags).join(", ") },
      { name: FIELD_NAMES.folder, value: folderName },
    ],
    passkeys: getCredentials("passkey").map(readPasskey),
    attachmentNames: getCredentials("file").map(({ name }) => toText(name)),
    favorite: item.favorite === true,
    createdAt: parseTime(item.creationAt),
    updatedAt: parseTime(item.modifiedAt),
  }
}

function getEntryType(credentials: JsonObject[], otherType: unknown): ImportEntry["type"] {
  const types = credentials.map(({ type }) => type)
  if (types.includes("basic-auth")) return "login"
  if (otherType !== undefined) return "other"
  return types.includes("passkey") ? undefined : "note"
}

/** Reads an `EditableField`, or the bare value that some exporters write in its place. */
function readFieldValue(field: unknown): string {
  return toText(isObject(field) ? field.value : field)
}

function readCredentialFields({ type, id, ...members }: JsonObject): CustomField[] {
  if (type === "custom-fields") {
    return toObjects(members.fields).map(({ label, value }) => ({
      name: toText(label),
      value: toText(value),
    }))
  }
  return Object.entries(members).flatMap(([name, member]) =>
    isObject(member) && "value" in member
      ? { name: toText(member.label) || formatFieldName(name), value: toText(member.value) }
      : flattenObject({ [name]: member })
  )
}

function readAndroidApp({ bundleId, certificate }: JsonObject): AppPackage {
  const { hashAlg, fingerprint } = toObject(certificate)
  const certificateHash = hashAlg === "sha256" ? toText(fingerprint).replace(/=$/, "") : null
  return { packageName: toText(bundleId), certificateHash }
}

function readTotp({ issuer, username, secret, algorithm, digits, period }: JsonObject): string {
  return formatOtpUri({
    type: "totp",
    issuer: toText(issuer).trim(),
    label: toText(username),
    parameters: {
      secret: toText(secret),
      algorithm: toText(algorithm),
      digits: toText(digits),
      period: toText(period),
    },
  })
}

function readPasskey(credential: JsonObject): PasskeyEntry {
  // `hmacSecret` is from a draft of the format.
  const { hmacCredentials, hmacSecret, credBlob, largeBlob } = toObject(credential.fido2Extensions)
  const { algorithm, credWithUV } = toObject(hmacCredentials)
  const prfSecret = algorithm === HMAC_ALGORITHM ? toText(credWithUV) : undefined
  return {
    rpId: toText(credential.rpId),
    credentialId: toText(credential.credentialId),
    userHandle: toText(credential.userHandle),
    userName: toText(credential.username ?? credential.userName),
    userDisplayName: toText(credential.userDisplayName),
    privateKey: toText(credential.key),
    prfSecret,
    hasSkippedData: Boolean(hmacSecret || credBlob || largeBlob || (credWithUV && !prfSecret)),
  }
}
