// The phone's steps of the protocol, without its screens.

import { randomBytes } from "node:crypto"

import type { RelayClient } from "@app/services/relay/RelayClient"
import { unwrapResult } from "@app/services/relay/RelayError"
import { buildResponse } from "@core/crossDevice/buildResponse"
import {
  buildLinkRequest,
  createLinkedAccount,
  generateAccountSecrets,
} from "@core/crossDevice/linkedAccount"
import { matchAccounts } from "@core/crossDevice/matchAccounts"
import { type CrossDeviceRequest, verifyRequestCode } from "@core/crossDevice/verifyRequestCode"
import { decodeBase64 } from "@core/crypto/bytes"
import type { Vault } from "@core/vault/model"
import { nodeCrypto } from "@dev/nodeCrypto"
import { DEVELOPMENT_PUBLIC_KEY } from "@dev/relay/developmentKey"
import { buildVault } from "@test/builders"

export function verifyCode(code: string, options = {}) {
  const publicKeys = [decodeBase64(DEVELOPMENT_PUBLIC_KEY)]
  return verifyRequestCode(nodeCrypto, {
    code,
    publicKeys,
    unixTime: Date.now() / 1000,
    ...options,
  })
}

export function readRequest(code: string) {
  const result = verifyCode(code)
  if (result.kind !== "ok") throw new Error(`verifyRequestCode returned ${result.kind}`)
  return result.request
}

/** Returns the body that accepts `request` with the vault's first account, whatever `acct` is. */
export function buildResponseBody(request: CrossDeviceRequest, vaultFields: Partial<Vault>) {
  const match = matchAccounts(buildVault(vaultFields), { ...request, requestedAccount: null })
  const options = { request, account: match.accounts[0], deviceLabel: "Pixel 9" }
  return buildResponse(nodeCrypto, options).body
}

export async function linkAccount(client: RelayClient, handle: string) {
  const secrets = generateAccountSecrets(nodeCrypto)
  const result = await client.linkAccount(buildLinkRequest(nodeCrypto, secrets, handle))
  return createLinkedAccount(nodeCrypto, secrets, unwrapResult(result))
}

export function generateHandle() {
  return `ann-${randomBytes(6).toString("hex")}`
}
