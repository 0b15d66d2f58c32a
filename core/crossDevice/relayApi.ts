// The request and response bodies of the relay's HTTP API. docs/relay.md lists the calls.

import * as z from "zod"

import {
  assertionSchema,
  authMethodSchema,
  credentialIdSchema,
  publicKeySchema,
  requestPayloadSchema,
  tokenSchema,
} from "./protocol"

export const MAX_BODY_BYTES = 16 * 1024
export const MAX_DEVICE_LABEL_LENGTH = 100
export const MAX_USER_AGENT_LENGTH = 512
export const MAX_WAIT_SECONDS = 25
export const MIN_HANDLE_LENGTH = 3
export const MAX_HANDLE_LENGTH = 30

export const ERROR_STATUS_CODES = {
  invalidRequest: 400,
  unauthorized: 401,
  /** The session's `acct` is another account's handle. */
  accountMismatch: 403,
  /** The result of a sign-in on the relay's page was requested without its unused code. */
  codeRequired: 403,
  notFound: 404,
  alreadyUsed: 409,
  handleTaken: 409,
  /** Also for an unknown `sid`, because expired sessions are deleted. */
  expired: 410,
  bodyTooLarge: 413,
  rateLimited: 429,
  unavailable: 503,
} as const
export type RelayErrorCode = keyof typeof ERROR_STATUS_CODES

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS_CODES) as RelayErrorCode[]),
  message: z.string(),
})
export type ErrorResponse = z.infer<typeof errorResponseSchema>

/** Lower-case letters and digits, with single dots, hyphens or underscores between them. */
export const handleSchema = z
  .string()
  .min(MIN_HANDLE_LENGTH)
  .max(MAX_HANDLE_LENGTH)
  .regex(/^[a-z0-9]+([._-][a-z0-9]+)*$/)

const accountIdentitySchema = z.object({ accountId: z.string(), handle: handleSchema })
export type AccountIdentity = z.infer<typeof accountIdentitySchema>

/** With ECDH-ES the second segment, the encrypted key, is empty. */
const compactJweSchema = z.string().regex(/^[\w-]+\.\.[\w-]+\.[\w-]+\.[\w-]+$/)

// The phone's session calls.

export const sessionStatusSchema = z.object({
  state: z.enum(["pending", "approved", "denied", "delivered"]),
  /** For example "Chrome on Windows". Null when the user agent is absent or not recognised. */
  requesterLabel: z.string().nullable(),
})
export type SessionStatus = z.infer<typeof sessionStatusSchema>

export const approveRequestSchema = z.object({
  jwe: compactJweSchema,
  /** Present exactly when the session's `authMethod` is `linkedAccount`. */
  linkedAccount: z
    .object({
      /** By the account's passkey, over the approval challenge, with origin `https://<rpId>`. */
      assertion: assertionSchema,
      deviceLabel: z
        .string()
        .max(MAX_DEVICE_LABEL_LENGTH)
        .regex(/^[^\0]*$/),
    })
    .optional(),
})
export type ApproveRequest = z.infer<typeof approveRequestSchema>

export const deliverRequestSchema = z.object({ jwe: compactJweSchema })
export type DeliverRequest = z.infer<typeof deliverRequestSchema>

// The phone's linked account calls.

/**
 * The phone generates the token and the passkey, so a lost response loses no secret. A request that
 * repeats them returns the same account, with the handle of the latest request.
 */
export const linkRequestSchema = z.object({
  handle: handleSchema,
  accessToken: tokenSchema,
  credentialId: credentialIdSchema,
  publicKey: publicKeySchema,
})
export type LinkRequest = z.infer<typeof linkRequestSchema>

export const linkResponseSchema = accountIdentitySchema.extend({
  /** The relying party id to store with the passkey. */
  rpId: z.string(),
  linkedAt: z.iso.datetime(),
})
export type LinkResponse = z.infer<typeof linkResponseSchema>

const approvalRecordSchema = z.object({
  id: z.string(),
  origin: z.string(),
  method: z.enum(["qrCode", "passkey"]),
  requesterLabel: z.string().nullable(),
  /** Null when `method` is `passkey`. */
  deviceLabel: z.string().nullable(),
  approvedAt: z.iso.datetime(),
})
export type ApprovalRecord = z.infer<typeof approvalRecordSchema>

/** Newest first. */
export const approvalListSchema = z.object({ approvals: z.array(approvalRecordSchema) })
export type ApprovalList = z.infer<typeof approvalListSchema>

// The requester's calls.

export const createSessionRequestSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("approve"),
    pk: publicKeySchema,
    authMethod: authMethodSchema,
    acct: requestPayloadSchema.shape.acct,
    /** Of the browser that shows the QR code. The relay keeps only the label derived from it. */
    userAgent: z.string().max(MAX_USER_AGENT_LENGTH).optional(),
  }),
  z.object({
    kind: z.literal("send"),
    pk: publicKeySchema,
    origin: requestPayloadSchema.shape.origin,
  }),
])

export const createSessionResponseSchema = z.object({
  jws: z.string(),
  requesterToken: tokenSchema,
  /** The relay's passkey page. Null unless `authMethod` is `linkedAccount`. */
  signInUrl: z.string().nullable(),
})
export type CreateSessionResponse = z.infer<typeof createSessionResponseSchema>

export const sessionResultSchema = z.object({
  state: sessionStatusSchema.shape.state,
  /** Null while pending, after a denial and after a sign-in on the relay's page. */
  jwe: compactJweSchema.nullable(),
  /** The linked account that the relay verified. */
  account: accountIdentitySchema.nullable(),
})
export type SessionResult = z.infer<typeof sessionResultSchema>
