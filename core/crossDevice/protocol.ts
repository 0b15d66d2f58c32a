// The JOSE structures that a requester and a phone exchange through the relay. The request is a JWS
// that the relay signs, and the response is a JWE that only the requester can decrypt. Binary
// values are unpadded base64url.

import * as z from "zod"

/** A QR code is `fernkey:<JWS>`. The browser extension appends `#<browserId>`. */
export const QR_CODE_PREFIX = "fernkey:"

export const SESSION_LIFETIME_SECONDS = 120

/**
 * The WebAuthn challenge of an approval is SHA-256 over this string followed by the JWS. It is
 * never `ch`: the relay chooses `ch`, and could obtain an assertion for any site's own challenge.
 */
export const APPROVAL_CHALLENGE_CONTEXT = "fernkey-approval-v1:"

const MAX_ORIGIN_LENGTH = 300
export const MAX_ACCOUNT_LENGTH = 254

const base64UrlSchema = z.string().regex(/^[\w-]+$/)

/** 16 random bytes. */
export const randomIdSchema = base64UrlSchema.length(22)

/** 32 random bytes. */
export const tokenSchema = base64UrlSchema.length(43)

/** An uncompressed SEC 1 point on P-256. */
export const publicKeySchema = base64UrlSchema.length(87)

export const credentialIdSchema = base64UrlSchema.max(1364)

export const authMethodSchema = z.enum(["siteCredential", "linkedAccount"])
export type AuthMethod = z.infer<typeof authMethodSchema>

export type SessionKind = "approve" | "send"

const signatureParameters = { alg: z.literal("ES256"), kid: z.string() }

export const requestHeaderSchema = z.discriminatedUnion("typ", [
  z.object({ ...signatureParameters, typ: z.literal("approve+jwt"), authMethod: authMethodSchema }),
  z.object({ ...signatureParameters, typ: z.literal("send+jwt") }),
])
export type RequestHeader = z.infer<typeof requestHeaderSchema>

export const requestPayloadSchema = z.object({
  v: z.literal(1),
  sid: randomIdSchema,
  /** Serialised as browsers do, for example `https://shop.example`. */
  origin: z.string().min(1).max(MAX_ORIGIN_LENGTH),
  /** A username, or a handle when `authMethod` is `linkedAccount`. */
  acct: z.string().min(1).max(MAX_ACCOUNT_LENGTH).optional(),
  /** The requester's ephemeral ECDH key. */
  pk: publicKeySchema,
  ch: randomIdSchema,
  /** Unix time in seconds. */
  exp: z.int(),
})
export type RequestPayload = z.infer<typeof requestPayloadSchema>

/** `sid`, `origin` and `ch` bind a response to one request. There is no `apu` or `apv`. */
export const responseHeaderSchema = requestPayloadSchema
  .pick({ sid: true, origin: true, ch: true })
  .extend({
    alg: z.literal("ECDH-ES"),
    enc: z.literal("A256GCM"),
    epk: z.object({ kty: z.literal("EC"), crv: z.literal("P-256"), x: z.string(), y: z.string() }),
  })
export type ResponseHeader = z.infer<typeof responseHeaderSchema>

/** WebAuthn's `AuthenticationResponseJSON`. */
export const assertionSchema = z.object({
  id: credentialIdSchema,
  rawId: credentialIdSchema,
  type: z.literal("public-key"),
  response: z.object({
    clientDataJSON: base64UrlSchema,
    authenticatorData: base64UrlSchema,
    signature: base64UrlSchema,
    userHandle: z.string().optional(),
  }),
  clientExtensionResults: z.object({}),
})
export type Assertion = z.infer<typeof assertionSchema>

/** The JWE plaintext of a `send` session. */
export const deliveredLoginSchema = z.strictObject({ username: z.string(), password: z.string() })
export type DeliveredLogin = z.infer<typeof deliveredLoginSchema>

/** The JWE plaintext of an `approve` session. */
export const approvalCredentialSchema = z.discriminatedUnion("type", [
  deliveredLoginSchema.extend({ type: z.literal("password") }),
  z.strictObject({ type: z.literal("passkey"), assertion: assertionSchema }),
  z.strictObject({ type: z.literal("linkedAccount"), accountId: z.string() }),
])
export type ApprovalCredential = z.infer<typeof approvalCredentialSchema>
