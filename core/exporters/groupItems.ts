import { isLogin, isPasskey } from "@core/vault/items"
import type { Passkey, VaultItem } from "@core/vault/model"

/** One item of an export. Other apps keep a passkey inside its login. */
export interface ItemGroup {
  item: VaultItem
  /** The passkeys of a login, or `item` itself when it is a passkey without a login. */
  passkeys: Passkey[]
}

export function groupItems(items: readonly VaultItem[]): ItemGroup[] {
  const passkeysByLoginId = new Map<string | null, Passkey[]>(
    items.filter(isLogin).map((login) => [login.id, []])
  )
  for (const passkey of items.filter(isPasskey)) {
    passkeysByLoginId.get(passkey.loginId)?.push(passkey)
  }

  const groups = items
    .filter((item) => !isPasskey(item) || !passkeysByLoginId.has(item.loginId))
    .map((item) => ({
      item,
      passkeys: isPasskey(item) ? [item] : (passkeysByLoginId.get(item.id) ?? []),
    }))
  // In both formats Bitwarden uses only an item's first passkey, so each further one is repeated.
  const furtherGroups = groups
    .flatMap(({ passkeys }) => passkeys.slice(1))
    .map((passkey) => ({ item: passkey, passkeys: [passkey] }))
  return groups.concat(furtherGroups)
}
