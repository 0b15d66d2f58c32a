// The `content` of a passkey is MessagePack: `{c: bytes, v: 1}`, where `c` is again MessagePack.
// Byte strings are arrays of integers, and enum values are `{t: tag, c: content}`.

import { Unpackr } from "msgpackr/unpack"

import { concatBytes, decodeBase64, encodeBase64Url } from "@core/crypto/bytes"
import { encodeEd25519Pkcs8, encodeP256Pkcs8 } from "@core/crypto/pkcs8"
import type { PasskeyEntry } from "@core/importers/entries/ImportEntry"
import { type JsonObject, toArray, toObject, toText } from "@core/importers/input/json"
import { parseTime } from "@core/importers/input/parseTime"

// RFC 9053, section 7.
const COSE_LABELS = { curve: -1, x: -2, y: -3, privateKey: -4 }
const COSE_CURVE_P256 = 1
const COSE_CURVE_ED25519 = 6
const UNCOMPRESSED_POINT_PREFIX = Uint8Array.of(4)
const MAX_CONTENT_LENGTH = 65_536

export function readProtonPasskey(passkey: JsonObject): PasskeyEntry {
  const content = decodeContent(toText(passkey.content))
  const hmacSecret = toObject(toObject(content.ext).hmac_secret)
  return {
    rpId: toText(content.rid),
    credentialId: encodeBase64Url(toBytes(content.cid)),
    userHandle: encodeBase64Url(toBytes(content.uhd)) || toText(passkey.userId),
    userName: toText(passkey.userName),
    userDisplayName: toText(passkey.userDisplayName),
    privateKey: encodeBase64Url(convertCoseKey(toObject(content.key))),
    signCount: Number(toText(content.cnt)),
    prfSecret: encodeBase64Url(toBytes(hmacSecret.cred_with_uv)),
    createdAt: parseTime(passkey.createTime),
  }
}

/** Returns an empty object for malformed content, so that the passkey fails validation. */
function decodeContent(text: string): JsonObject {
  if (text.length > MAX_CONTENT_LENGTH) return {}
  const decoder = new Unpackr({ useRecords: false })
  try {
    const envelope = toObject(decoder.unpack(decodeBase64(text)))
    return toObject(decoder.unpack(toBytes(envelope.c)))
  } catch {
    return {}
  }
}

/** Returns PKCS #8 DER, or no bytes for an unsupported curve. */
function convertCoseKey(key: JsonObject): Uint8Array {
  const parameters = new Map(
    toArray(key.par)
      .map(toArray)
      .map(([label, value]) => [toObject(label).c, toObject(value).c])
  )
  const getBytes = (label: number): Uint8Array => toBytes(parameters.get(label))
  // An integer is stored as 16 little-endian bytes.
  const [curve] = toBytes(toObject(parameters.get(COSE_LABELS.curve)).inner)

  if (curve === COSE_CURVE_ED25519) return encodeEd25519Pkcs8(getBytes(COSE_LABELS.privateKey))
  if (curve !== COSE_CURVE_P256) return new Uint8Array()
  const publicKey = concatBytes(
    UNCOMPRESSED_POINT_PREFIX,
    getBytes(COSE_LABELS.x),
    getBytes(COSE_LABELS.y)
  )
  return encodeP256Pkcs8(getBytes(COSE_LABELS.privateKey), publicKey)
}

function toBytes(value: unknown): Uint8Array {
  if (value instanceof Uint8Array) return value
  return Uint8Array.from(toArray(value).filter((byte) => typeof byte === "number"))
}
