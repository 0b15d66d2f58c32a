// Apps write this JSON by hand, so it is read as leniently as a browser's WebIDL conversion would:
// null for an absent member, strings for numbers and booleans, and either base64 alphabet. Members
// that cannot change the result (timeout, attestation, authenticatorSelection, hints) are not read.

import * as z from "zod"

import { decodeBase64 } from "@core/crypto/bytes"

const MAX_USER_HANDLE_LENGTH = 64
const MAX_NAME_LENGTH = 256
const MAX_LIST_LENGTH = 256

/** Ignores the unused bits of the last character, as browsers and Android do. */
function decodeForgivingBase64(text: string): Uint8Array {
  const characters = text.replace(/[\s=]/g, "")
  if (characters.length % 4 < 2) return decodeBase64(characters)
  // Zero characters complete the last group, and the bytes that they add are removed again.
  const completeGroups = characters.padEnd(Math.ceil(characters.length / 4) * 4, "A")
  return decodeBase64(completeGroups).slice(0, Math.floor((characters.length * 3) / 4))
}

const base64Schema = z.string().transform((text, context) => {
  try {
    return decodeForgivingBase64(text)
  } catch {
    context.addIssue("Invalid input: expected base64url")
    return z.NEVER
  }
})

const byteArraySchema = z
  .array(z.int().min(-128).max(255))
  .transform((values): Uint8Array => Uint8Array.from(values))

export const bytesSchema = z.union([base64Schema, byteArraySchema], "Expected base64url or bytes")

const userHandleSchema = bytesSchema.refine(
  (bytes) => bytes.length > 0 && bytes.length <= MAX_USER_HANDLE_LENGTH,
  `Expected 1 to ${MAX_USER_HANDLE_LENGTH} bytes`
)

/** Truncates at a code point, which WebAuthn section 6.4.1 permits. */
const nameSchema = z
  .union([z.string(), z.number()])
  .transform((name) => Array.from(String(name)).slice(0, MAX_NAME_LENGTH).join(""))

const credentialTypeSchema = z.string().nullish()

const descriptorsSchema = z
  .array(z.object({ type: credentialTypeSchema, id: bytesSchema }))
  .max(MAX_LIST_LENGTH)

/** PHP servers encode an empty dictionary as `[]`. */
function convertEmptyArray(value: unknown): unknown {
  return Array.isArray(value) && value.length === 0 ? {} : value
}

const prfValuesSchema = z.object({ first: bytesSchema, second: bytesSchema.nullish() })

const prfInputsSchema = z.preprocess(
  convertEmptyArray,
  z.object({
    eval: prfValuesSchema.nullish(),
    evalByCredential: z
      .preprocess(convertEmptyArray, z.record(z.string(), prfValuesSchema))
      .nullish(),
  })
)

const extensionsSchema = z.preprocess(
  convertEmptyArray,
  z.object({
    credProps: z.union([z.boolean(), z.stringbool()]).catch(false),
    prf: prfInputsSchema.nullish(),
    prfAlreadyHashed: prfInputsSchema.nullish(),
  })
)

export const creationOptionsSchema = z.object({
  challenge: bytesSchema,
  rp: z.object({ id: z.string().nullish(), name: nameSchema.nullish() }),
  user: z.object({ id: userHandleSchema, name: nameSchema, displayName: nameSchema.nullish() }),
  pubKeyCredParams: z
    .array(z.object({ type: credentialTypeSchema, alg: z.coerce.number().catch(NaN) }))
    .max(MAX_LIST_LENGTH)
    .nullish(),
  excludeCredentials: descriptorsSchema.nullish(),
  extensions: extensionsSchema.nullish(),
})

export const requestOptionsSchema = z.object({
  challenge: bytesSchema,
  rpId: z.string().nullish(),
  allowCredentials: descriptorsSchema.nullish(),
  extensions: extensionsSchema.nullish(),
})

export type PrfValues = z.infer<typeof prfValuesSchema>
export type ExtensionInputs = z.infer<typeof extensionsSchema>
