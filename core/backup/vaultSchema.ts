import * as z from "zod"

import { AUTO_LOCK_OPTIONS, COSE_ED25519, COSE_ES256, type Vault } from "@core/vault/model"

const timestamp = z.string().refine((text) => !Number.isNaN(Date.parse(text)))

const totp = z.object({
  secret: z.string().regex(/^[A-Z2-7]{2,}$/),
  algorithm: z.enum(["SHA1", "SHA256", "SHA512"]),
  digits: z.literal([6, 8]),
  period: z.int().positive(),
  issuer: z.string(),
  label: z.string(),
})

const appPackage = z.object({ packageName: z.string(), certificateHash: z.string().nullable() })

const metadata = z.object({
  id: z.string(),
  title: z.string(),
  createdAt: timestamp,
  updatedAt: timestamp,
  favorite: z.boolean(),
  deleted: z.literal(false),
})

const historyEntry = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("password"), password: z.string(), replacedAt: timestamp }),
  z.object({ kind: z.literal("totp"), totp, replacedAt: timestamp }),
])

const login = metadata.extend({
  type: z.literal("login"),
  username: z.string(),
  password: z.string(),
  websites: z.array(z.string()),
  appPackages: z.array(appPackage),
  totp: totp.nullable(),
  notes: z.string(),
  history: z.array(historyEntry),
  lastUsedAt: timestamp.nullable(),
})

const passkeyCredential = z.object({
  rpId: z.string(),
  credentialId: z.string(),
  userHandle: z.string(),
  userName: z.string(),
  userDisplayName: z.string(),
  privateKey: z.string(),
  algorithm: z.literal([COSE_ES256, COSE_ED25519]),
  signCount: z.number(),
  backupEligible: z.boolean(),
  prfSecret: z.string().nullable(),
})

const passkey = metadata.extend({
  type: z.literal("passkey"),
  ...passkeyCredential.shape,
  loginId: z.string().nullable(),
  lastUsedAt: timestamp.nullable(),
})

const note = metadata.extend({ type: z.literal("note"), body: z.string() })

const settings = z.object({
  autoLockSeconds: z.literal(AUTO_LOCK_OPTIONS),
  clipboardClearSeconds: z.int().positive(),
  hidesAccountNames: z.boolean(),
  isAutofillCardDismissed: z.boolean(),
  generator: z.object({
    length: z.int(),
    lowercase: z.boolean(),
    uppercase: z.boolean(),
    digits: z.boolean(),
    symbols: z.boolean(),
  }),
})

const backupStatus = z.object({
  lastBackupAt: timestamp.nullable(),
  changeCount: z.int(),
  firstChangeAt: timestamp.nullable(),
  lastImportAt: timestamp.nullable(),
  reminderDismissedAt: timestamp.nullable(),
})

const linkedAccount = z.object({
  accountId: z.string(),
  handle: z.string(),
  deviceKeyId: z.string(),
  linkedAt: timestamp,
  accessToken: z.string(),
  passkey: passkeyCredential,
})

const assetLink = z.object({
  domain: z.string(),
  packageName: z.string(),
  certificateHash: z.string(),
  relations: z.array(z.string()),
  fetchedAt: timestamp,
})

/** Any program can write the documented backup format, so its content is validated on entry. */
export const vaultSchema: z.ZodType<Vault> = z.object({
  items: z.array(z.discriminatedUnion("type", [login, passkey, note])),
  settings,
  backupStatus,
  linkedAccount: linkedAccount.nullable(),
  trustedBrowsers: z.array(appPackage),
  knownBrowserHashes: z.array(z.string()),
  assetLinks: z.array(assetLink),
})
