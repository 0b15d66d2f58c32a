import { formatTotpUri } from "@core/totp/formatOtpUri"
import type { Login, Passkey, VaultItem } from "@core/vault/model"

import type { ItemGroup } from "./groupItems"

export const ITEM_EXTENSION_NAME = "app.fernkey/item"

/**
 * Returns the values for which an export format has no field, so that Fernkey reads its own export
 * without loss. Other apps ignore an extension that they do not know.
 */
export function createItemExtension({ item, passkeys }: ItemGroup): object {
  return {
    name: ITEM_EXTENSION_NAME,
    type: item.type,
    ...getTimes(item),
    login: item.type === "login" ? getLoginDetails(item) : undefined,
    passkeys: passkeys.map(getPasskeyDetails),
  }
}

function getTimes(item: VaultItem): object {
  const lastUsedAt = item.type === "note" ? null : item.lastUsedAt
  return { createdAt: item.createdAt, updatedAt: item.updatedAt, lastUsedAt }
}

function getLoginDetails({ appPackages, history }: Login): object {
  return {
    appPackages,
    history: history.map((entry) => ({
      kind: entry.kind,
      value: entry.kind === "password" ? entry.password : formatTotpUri(entry.totp),
      replacedAt: entry.replacedAt,
    })),
  }
}

function getPasskeyDetails(passkey: Passkey): object {
  const { credentialId, title, favorite, backupEligible, prfSecret } = passkey
  return { credentialId, title, favorite, backupEligible, prfSecret, ...getTimes(passkey) }
}
