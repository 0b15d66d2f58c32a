import * as z from "zod"

import { parseJson } from "@core/parseJson"
import { COSE_ES256 } from "@core/vault/model"

import type { UserEntity } from "../authenticator/makeCredential"
import { WebAuthnError } from "../WebAuthnError"
import { creationOptionsSchema, requestOptionsSchema } from "./optionSchemas"
import { type PrfRequest, readPrfRequest } from "./prf"

export const MAX_OPTIONS_LENGTH = 128 * 1024

export interface CreationOptions {
  challenge: Uint8Array
  /** Unverified, and null when the request names none. See `resolveRpId`. */
  requestedRpId: string | null
  rpName: string
  user: UserEntity
  excludedCredentialIds: Uint8Array[]
  requestsCredProps: boolean
  prf: PrfRequest | null
}

export interface RequestOptions {
  challenge: Uint8Array
  /** Unverified, and null when the request names none. See `resolveRpId`. */
  requestedRpId: string | null
  /** Null when the request accepts any discoverable credential. */
  allowedCredentialIds: Uint8Array[] | null
  prf: PrfRequest | null
}

/** Reads `PublicKeyCredentialCreationOptionsJSON`. Throws only `WebAuthnError`. */
export function parseCreationOptions(json: string): CreationOptions {
  const options = readOptions(creationOptionsSchema, json)
  const parameters = options.pubKeyCredParams ?? []
  const algorithms = parameters.filter(hasPublicKeyType).map(({ alg }) => alg)
  // An empty list stands for ES256 and RS256.
  if (parameters.length > 0 && !algorithms.includes(COSE_ES256)) {
    throw new WebAuthnError(
      "NotSupportedError",
      `pubKeyCredParams must include ${COSE_ES256}, received [${algorithms.join(", ")}]`
    )
  }

  const descriptors = options.excludeCredentials ?? []
  return {
    challenge: options.challenge,
    requestedRpId: options.rp.id ?? null,
    rpName: options.rp.name ?? "",
    user: { ...options.user, displayName: options.user.displayName ?? "" },
    excludedCredentialIds: descriptors.filter(hasPublicKeyType).map(({ id }) => id),
    requestsCredProps: options.extensions?.credProps ?? false,
    prf: options.extensions ? readPrfRequest(options.extensions, null) : null,
  }
}

/** Reads `PublicKeyCredentialRequestOptionsJSON`. Throws only `WebAuthnError`. */
export function parseRequestOptions(json: string): RequestOptions {
  const options = readOptions(requestOptionsSchema, json)
  const allowedCredentialIds = options.allowCredentials?.length
    ? options.allowCredentials.filter(hasPublicKeyType).map(({ id }) => id)
    : null
  return {
    challenge: options.challenge,
    requestedRpId: options.rpId ?? null,
    allowedCredentialIds,
    prf: options.extensions ? readPrfRequest(options.extensions, allowedCredentialIds) : null,
  }
}

function hasPublicKeyType({ type }: { type?: string | null }): boolean {
  return (type ?? "public-key") === "public-key"
}

function readOptions<Options>(schema: z.ZodType<Options>, json: string): Options {
  if (json.length > MAX_OPTIONS_LENGTH) {
    throw new WebAuthnError(
      "TypeError",
      `options must have at most ${MAX_OPTIONS_LENGTH} characters, received ${json.length}`
    )
  }

  const result = schema.safeParse(parseJson(json))
  if (!result.success) throw new WebAuthnError("TypeError", z.prettifyError(result.error))
  return result.data
}
