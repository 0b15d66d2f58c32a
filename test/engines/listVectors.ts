import { classifyScannedText } from "@core/scanner/classifyScannedText"
import { nodeCrypto } from "@dev/nodeCrypto"
import { NOW } from "@test/builders"
import { buildTransferCode } from "@test/scanner/buildTransferCode"
import { renderQrImage } from "@test/scanner/renderQrImage"
import {
  INVALID_WEBSITES,
  MATCHING_HOSTS,
  NON_MATCHING_HOSTS,
  WEBSITE_VECTORS,
} from "@test/vectors/matching"
import { TOTP_VECTORS } from "@test/vectors/totp"
import { ES256_VECTOR, PRF_VECTORS } from "@test/vectors/webauthn"

import { listBackupVectors, listImporterVectors } from "./fileVectors"
import type { Vector } from "./Vector"

export async function listVectors(): Promise<Vector[]> {
  return [
    ...listMatchingVectors(),
    ...listTotpVectors(),
    ...listWebAuthnVectors(),
    ...listLibraryVectors(),
    ...(await listBackupVectors()),
    ...(await listImporterVectors()),
  ]
}

function createVector(call: Vector["call"], expected: unknown): Vector {
  return { name: JSON.stringify(call).slice(0, 100), call, expected }
}

function listMatchingVectors() {
  return [
    ...WEBSITE_VECTORS.map(([text, host]) => createVector(["parseWebsite", text], host)),
    ...INVALID_WEBSITES.map((text) => createVector(["parseWebsite", text], null)),
    ...MATCHING_HOSTS.map(([saved, host]) =>
      createVector(["isHostWithinDomain", host, saved], true)
    ),
    ...NON_MATCHING_HOSTS.map(([saved, host]) =>
      createVector(["isHostWithinDomain", host, saved], false)
    ),
  ]
}

function listTotpVectors() {
  const transferCode = buildTransferCode([{ name: "zoë", issuer: "銀行" }])
  return [
    ...TOTP_VECTORS.map(({ secret, algorithm, unixTime, expectedCode }) => {
      const uri = `otpauth://totp/ann?algorithm=${algorithm}&digits=8&secret=${secret}`
      return createVector(["generateTotpCode", uri, unixTime], expectedCode)
    }),
    createVector(
      ["classifyScannedText", transferCode],
      classifyScannedText(nodeCrypto, transferCode)
    ),
  ]
}

function listWebAuthnVectors() {
  const { attestationObject, clientDataJson, authenticatorData, ...inputs } = ES256_VECTOR
  const expected = { attestationObject, clientDataJson, authenticatorData, isSignatureValid: true }
  return [
    createVector(["runCeremonies", inputs], expected),
    ...PRF_VECTORS.map(({ prfSecret, extensions, expectedResults }) =>
      createVector(["evaluatePrf", prfSecret, extensions], expectedResults)
    ),
  ]
}

/** One call into each library or built-in function that the other vectors do not reach. */
function listLibraryVectors() {
  const { data, width } = renderQrImage("otpauth://totp/zoë")
  const luminance = Buffer.from(data.filter((_value, index) => index % 4 === 0))
  return [
    createVector(["createRelayClient"], "function"),
    createVector(["decodeQrCode", luminance.toString("hex"), width], "otpauth://totp/zoë"),
    createVector(["estimateStrength", "p@ssw0rd"], "veryWeak"),
    createVector(["estimateStrength", "vT7#qLm2!xRw9$eK"], "strong"),
    createVector(["foldText", "Café STRAßE Ω"], "cafe strasse ω"),
    createVector(["formatTimeAgo", "2026-12-29T00:00:00.000Z", NOW], "3 days ago"),
    createVector(["translate", "vault.searchPlaceholder", { count: 1 }], "Search 1 item"),
    createVector(["translate", "vault.searchPlaceholder", { count: 25 }], "Search 25 items"),
  ]
}
