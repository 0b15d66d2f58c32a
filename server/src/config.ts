import { createHash, type KeyObject } from "node:crypto"
import * as z from "zod"

import { isDevelopmentKey } from "@core/crossDevice/isDevelopmentKey"

import { secureOriginSchema } from "./origins"
import { exportP256PublicKey } from "./p256"
import { parseOperatorInput } from "./parseOperatorInput"
import { parseSigningKey } from "./signingKey"

export interface RelayConfig {
  databaseUrl: string
  /** The origin at which browsers reach the relay. */
  publicUrl: string
  /** The relying party id of linked accounts' passkeys. */
  rpId: string
  signingKey: KeyObject
  host: string
  port: number
  trustedProxies: string[]
  addressRateLimit: number
  siteRateLimit: number
  logLevel: string
}

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string("is required").regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL"),
})

const signingKeySchema = z.string("is required").transform((text, context) => {
  const signingKey = parseSigningKey(text)
  if (!signingKey) context.addIssue("must be a key that generate-key printed")
  return signingKey ?? z.NEVER
})

const addressListSchema = z
  .string()
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], "must list IPs or CIDRs")))

const environmentSchema = databaseEnvironmentSchema.extend({
  PUBLIC_URL: secureOriginSchema,
  SIGNING_KEY: signingKeySchema,
  NODE_ENV: z.string().default("production"),
  HOST: z.string().min(1).default("127.0.0.1"),
  PORT: z.coerce.number().int().min(1).max(65_535).default(8787),
  TRUSTED_PROXIES: addressListSchema.default([]),
  ADDRESS_RATE_LIMIT: z.coerce.number().int().positive().default(300),
  SITE_RATE_LIMIT: z.coerce.number().int().positive().default(30_000),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info"]).default("info"),
})

/** Throws an error that names each missing or invalid variable. */
export function parseConfig(environment: NodeJS.ProcessEnv): RelayConfig {
  const variables = parseOperatorInput(environmentSchema, environment)
  const publicKey = exportP256PublicKey(variables.SIGNING_KEY)
  if (variables.NODE_ENV !== "development" && isDevelopmentKey({ computeSha256 }, publicKey)) {
    throw new Error("SIGNING_KEY: is the published development key; run generate-key")
  }
  return {
    databaseUrl: variables.DATABASE_URL,
    publicUrl: variables.PUBLIC_URL,
    rpId: new URL(variables.PUBLIC_URL).hostname,
    signingKey: variables.SIGNING_KEY,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    addressRateLimit: variables.ADDRESS_RATE_LIMIT,
    siteRateLimit: variables.SITE_RATE_LIMIT,
    logLevel: variables.LOG_LEVEL,
  }
}

function computeSha256(data: Uint8Array): Uint8Array {
  return createHash("sha256").update(data).digest()
}
