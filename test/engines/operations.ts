// Runs inside the engine under test. Each operation takes and returns JSON values.

import "@dev/engines/phoneGlobals"

import { bytesToHex, hexToBytes } from "@noble/ciphers/utils.js"
import { p256 } from "@noble/curves/nist.js"

import { t } from "@app/i18n/translate"
import { createHttpRelayClient } from "@app/services/relay/createHttpRelayClient"
import { formatTimeAgo } from "@app/utils/formatTimeAgo"
import { decryptBackup } from "@core/backup/backupEncryption"
import { parseBackupFile } from "@core/backup/parseBackupFile"
import { concatBytes } from "@core/crypto/bytes"
import { encodeP256Pkcs8 } from "@core/crypto/pkcs8"
import { readExportFile } from "@core/importers/readExportFile"
import { isHostWithinDomain } from "@core/matching/domains"
import { parseWebsite } from "@core/matching/parseWebsite"
import { loadStrengthEstimator } from "@core/passwords/loadStrengthEstimator"
import { classifyScannedText } from "@core/scanner/classifyScannedText"
import { decodeQrCode } from "@core/scanner/decodeQrCode"
import { generateTotpCode } from "@core/totp/generateTotpCode"
import { parseTotpInput } from "@core/totp/parseTotpInput"
import { foldText } from "@core/vault/search/foldText"
import { getAssertion } from "@core/webauthn/authenticator/getAssertion"
import { makeCredential } from "@core/webauthn/authenticator/makeCredential"
import { collectClientData } from "@core/webauthn/client/clientData"
import { parseRequestOptions } from "@core/webauthn/client/parseOptions"
import { evaluatePrf } from "@core/webauthn/client/prf"

import { engineCrypto } from "./engineCrypto"

/** Key derivation is native on a phone and takes minutes in an interpreter, so Node supplies it. */
function createCryptoWithKey(derivedKey: string) {
  const deriveKey = async () => hexToBytes(derivedKey)
  return { ...engineCrypto, deriveScryptKey: deriveKey, derivePbkdf2Key: deriveKey }
}

function runCeremonies({ rpId, origin, scalar, credentialId, challenge }) {
  const publicKey = p256.getPublicKey(hexToBytes(scalar), false)
  const crypto = {
    ...engineCrypto,
    generateP256PrivateKey: () => encodeP256Pkcs8(hexToBytes(scalar), publicKey),
    getRandomBytes: () => hexToBytes(credentialId),
  }
  const user = { id: Uint8Array.of(1), name: "ann", displayName: "" }
  const { credential, attestationObject } = makeCredential(crypto, { rpId, user })
  const { json, hash } = collectClientData(crypto, {
    type: "webauthn.get",
    challenge: hexToBytes(challenge),
    origin,
  })
  const assertion = getAssertion(crypto, { credential, clientDataHash: hash })
  const signedData = concatBytes(assertion.authenticatorData, hash)
  return {
    attestationObject: bytesToHex(attestationObject),
    clientDataJson: crypto.decodeUtf8(json),
    authenticatorData: bytesToHex(assertion.authenticatorData),
    isSignatureValid: p256.verify(assertion.signature, signedData, publicKey, {
      format: "der",
      lowS: false,
    }),
  }
}

const OPERATIONS = {
  foldText,
  isHostWithinDomain,
  parseWebsite,
  runCeremonies,
  translate: t,
  createRelayClient: () => typeof createHttpRelayClient("https://relay.example").getSession,
  classifyScannedText: (text) => classifyScannedText(engineCrypto, text),
  estimateStrength: async (password) => (await loadStrengthEstimator())(password),
  formatTimeAgo: (timestamp, now) => formatTimeAgo(timestamp, { getTime: () => Date.parse(now) }),

  decodeQrCode: (pixels, size) =>
    decodeQrCode(engineCrypto, { data: hexToBytes(pixels), width: size, height: size }),

  generateTotpCode: (uri, unixTime) =>
    generateTotpCode(engineCrypto, parseTotpInput(uri).totp, unixTime),

  evaluatePrf(prfSecret, extensions) {
    const { prf } = parseRequestOptions(JSON.stringify({ challenge: "AQID", extensions }))
    return evaluatePrf(engineCrypto, { prfSecret }, prf)
  },

  readBackup(file, derivedKey) {
    const result = parseBackupFile(engineCrypto, hexToBytes(file))
    if (result.kind !== "ok") return result.kind
    return decryptBackup(createCryptoWithKey(derivedKey), result.backupFile, "")
  },

  readExportFile: (file, derivedKey, options) =>
    readExportFile(hexToBytes(file), { ...options, crypto: createCryptoWithKey(derivedKey) }),
}

export type OperationCall = [name: keyof typeof OPERATIONS, ...parameters: unknown[]]

export async function runOperations(calls: OperationCall[]) {
  const results = []
  for (const [name, ...parameters] of calls) {
    try {
      results.push(await OPERATIONS[name](...parameters))
    } catch (error) {
      results.push(`${error}\n${error.stack}`)
    }
  }
  return results
}
