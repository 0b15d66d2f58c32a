// What Kotlin and Swift send. They report what the operating system said and decide nothing.
// Binary values are unpadded base64url. An optional property may be absent or null.

import * as z from "zod"

import { parseJson } from "@core/parseJson"

export const MAX_REQUEST_LENGTH = 1_000_000
const MAX_FIELD_COUNT = 200
const MAX_STEP_COUNT = 10
const MAX_LIST_LENGTH = 32
const MAX_TEXT_LENGTH = 8_192

const text = z.string().max(MAX_TEXT_LENGTH)
const textList = z.array(text).max(MAX_LIST_LENGTH)
const sha256 = z.string().regex(/^[\w-]{43}$/)

const appSchema = z.object({
  packageName: z.string().regex(/^[\w.]{1,255}$/),
  /** The app chooses its own label, so it identifies nothing. */
  label: text.nullish(),
  /** The current signing certificate, then its rotation history. Empty when unreadable. */
  certificateHashes: z.array(sha256).max(MAX_LIST_LENGTH),
  /** The unparsed `asset_statements` resource of the app's manifest. */
  assetStatements: text.nullish(),
})

const callerSchema = z.discriminatedUnion("platform", [
  /** `origin` is the web origin that the app claims to act for. */
  z.object({ platform: z.literal("android"), app: appSchema, origin: text.nullish() }),
  /** Domains or URLs that iOS has verified, the most specific first. */
  z.object({ platform: z.literal("ios"), serviceIdentifiers: textList }),
])

/** One text input of an Android `AssistStructure`. */
const viewFieldSchema = z.object({
  isFocused: z.boolean(),
  isVisible: z.boolean(),
  /** `scheme://domain` of the nearest node that has a `webDomain`, the field itself included. */
  webOrigin: text.nullish(),
  /** Numbers the enclosing HTML `form` nodes. */
  formIndex: z.int().nullish(),
  /** Present, even if empty, on every field that has `HtmlInfo`. */
  htmlAttributes: z.record(text, text).nullish(),
  autofillHints: textList.nullish(),
  inputType: z.int().nullish(),
  idEntry: text.nullish(),
  hint: text.nullish(),
  contentDescription: text.nullish(),
  maxLength: z.int().nullish(),
  /** The text that the field holds. */
  value: text.nullish(),
})

const viewFields = z.array(viewFieldSchema).max(MAX_FIELD_COUNT)

/** The suggestion that the user tapped. */
const itemId = text.nullish()

const passkeyProperties = {
  caller: callerSchema,
  /** WebAuthn options JSON. iOS hides the challenge, so Swift puts `clientDataHash` there. */
  optionsJson: z.string(),
  clientDataHash: sha256.nullish(),
}

const requestSchema = z.discriminatedUnion("kind", [
  // Android's autofill framework.
  z.object({ kind: z.literal("fillForm"), app: appSchema, fields: viewFields, itemId }),
  z.object({ kind: z.literal("fillNewPassword"), app: appSchema, fields: viewFields }),
  z.object({
    kind: z.literal("saveForm"),
    app: appSchema,
    /** The fields of each `FillContext`, oldest first. A two-step login has two. */
    steps: z.array(viewFields).max(MAX_STEP_COUNT),
  }),

  // Android's Credential Manager and the iOS extension.
  z.object({ kind: z.literal("getPassword"), caller: callerSchema, itemId }),
  z.object({
    kind: z.literal("savePassword"),
    caller: callerSchema,
    username: text,
    password: text.min(1),
  }),
  z.object({ kind: z.literal("createPasskey"), ...passkeyProperties }),
  z.object({
    kind: z.literal("getPasskey"),
    ...passkeyProperties,
    itemId,
    /** True for the iOS credential list, which a `password` response also completes. */
    acceptsPassword: z.boolean().nullish(),
  }),

  // The iOS extension only.
  z.object({ kind: z.literal("getOneTimeCode"), caller: callerSchema, itemId }),
  z.object({ kind: z.literal("insertText") }),
  z.object({ kind: z.literal("configure") }),
])

export type CallingApp = z.infer<typeof appSchema>
export type Caller = z.infer<typeof callerSchema>
export type ViewField = z.infer<typeof viewFieldSchema>
export type CredentialRequest = z.infer<typeof requestSchema>
export type RequestOf<Kind extends CredentialRequest["kind"]> = Extract<
  CredentialRequest,
  { kind: Kind }
>

/** Returns null for a malformed or oversized request. */
export function parseCredentialRequest(requestJson: string): CredentialRequest | null {
  if (requestJson.length > MAX_REQUEST_LENGTH) return null
  return requestSchema.safeParse(parseJson(requestJson)).data ?? null
}
