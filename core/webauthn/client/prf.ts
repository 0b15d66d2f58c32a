// The pseudo-random function extension (WebAuthn section 10.1.4).

import { areBytesEqual, concatBytes, decodeBase64, encodeBase64Url } from "@core/crypto/bytes"
import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import type { PasskeyCredential } from "@core/vault/model"

import { WebAuthnError } from "../WebAuthnError"
import { hasCredentialId } from "./credentialLists"
import { bytesSchema, type ExtensionInputs, type PrfValues } from "./optionSchemas"
import type { PrfResults } from "./responses"

const PRF_CONTEXT = "WebAuthn PRF\u0000"
const SALT_LENGTH = 32

export interface PrfRequest {
  /** True for `prfAlreadyHashed`, which Android sends when the browser is on another device. */
  isAlreadyHashed: boolean
  defaultValues: PrfValues | null
  credentialValues: { credentialId: Uint8Array; values: PrfValues }[]
}

/** `allowedCredentialIds` is null for a registration and for a request without an allow list. */
export function readPrfRequest(
  { prf, prfAlreadyHashed }: ExtensionInputs,
  allowedCredentialIds: Uint8Array[] | null
): PrfRequest | null {
  const inputs = prf ?? prfAlreadyHashed
  if (!inputs) return null

  const isAlreadyHashed = !prf
  const credentialValues = Object.entries(inputs.evalByCredential ?? {}).map(([key, values]) => ({
    credentialId: readCredentialKey(key, allowedCredentialIds),
    values,
  }))
  if (isAlreadyHashed) {
    if (inputs.eval) assertSaltLengths(inputs.eval)
    for (const { values } of credentialValues) assertSaltLengths(values)
  }
  return { isAlreadyHashed, defaultValues: inputs.eval ?? null, credentialValues }
}

/** Returns undefined when `request` has no input for `credential`, or `credential` has no secret. */
export function evaluatePrf(
  crypto: CryptoProvider,
  credential: PasskeyCredential,
  request: PrfRequest
): PrfResults | undefined {
  const entry = request.credentialValues.find(({ credentialId }) =>
    hasCredentialId(credential, credentialId)
  )
  const values = entry?.values ?? request.defaultValues
  if (!values || credential.prfSecret === null) return undefined

  const secret = decodeBase64(credential.prfSecret)
  function evaluateInput(input: Uint8Array): string {
    const salt = request.isAlreadyHashed
      ? input
      : crypto.computeSha256(concatBytes(crypto.encodeUtf8(PRF_CONTEXT), input))
    return encodeBase64Url(crypto.computeHmac("SHA256", secret, salt))
  }

  const first = evaluateInput(values.first)
  return values.second ? { first, second: evaluateInput(values.second) } : { first }
}

function readCredentialKey(key: string, allowedCredentialIds: Uint8Array[] | null): Uint8Array {
  if (!allowedCredentialIds) {
    throw new WebAuthnError("NotSupportedError", "prf.evalByCredential requires allowCredentials")
  }
  const credentialId = bytesSchema.safeParse(key).data
  if (!credentialId || !allowedCredentialIds.some((id) => areBytesEqual(id, credentialId))) {
    throw new WebAuthnError(
      "SyntaxError",
      `prf.evalByCredential keys must be ids in allowCredentials, received "${key}"`
    )
  }
  return credentialId
}

function assertSaltLengths({ first, second }: PrfValues): void {
  for (const salt of [first, second]) {
    if (salt && salt.length !== SALT_LENGTH) {
      throw new WebAuthnError(
        "TypeError",
        `prfAlreadyHashed inputs must have ${SALT_LENGTH} bytes, received ${salt.length}`
      )
    }
  }
}
