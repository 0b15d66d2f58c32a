import { canonicalizeBase32 } from "@core/totp/base32"
import { isSameTotp } from "@core/totp/isSameTotp"
import type { Login, VaultItem } from "@core/vault/model"

/** Finds, in constant time, an item that already holds everything that an imported item has. */
export class DuplicateIndex {
  private readonly itemsByContent = new Map<string, VaultItem>()
  private readonly vaultLoginsByAccount = new Map<string, Login>()

  constructor(vaultItems: readonly VaultItem[]) {
    for (const item of vaultItems) {
      this.itemsByContent.set(getContentKey(item), item)
      if (item.type === "login") this.addVaultLogin(item)
    }
  }

  /** Returns the item that `item` duplicates. Without one, it adds `item` to the index. */
  findOrAdd(item: VaultItem): VaultItem | undefined {
    const contentKey = getContentKey(item)
    const original = this.itemsByContent.get(contentKey) ?? this.findEditedLogin(item)
    if (!original) this.itemsByContent.set(contentKey, item)
    return original
  }

  private addVaultLogin(login: Login): void {
    this.vaultLoginsByAccount.set(getAccountKey(login, login.password), login)
    for (const entry of login.history) {
      if (entry.kind !== "password") continue
      this.vaultLoginsByAccount.set(getAccountKey(login, entry.password), login)
    }
  }

  /** Recognises a login that has gained a password, a website or the like since its import. */
  private findEditedLogin(item: VaultItem): Login | undefined {
    if (item.type !== "login") return undefined
    const login = this.vaultLoginsByAccount.get(getAccountKey(item, item.password))
    return login && includesLogin(login, item) ? login : undefined
  }
}

function getAccountKey({ title, username }: Login, password: string): string {
  return JSON.stringify([title, username, password])
}

/** Leaves out ids, times and the favorite flag, which differ between exports of one item. */
function getContentKey(item: VaultItem): string {
  switch (item.type) {
    case "login": {
      const { title, username, password, totp, notes } = item
      const code = totp && [
        canonicalizeBase32(totp.secret),
        totp.algorithm,
        totp.digits,
        totp.period,
      ]
      return JSON.stringify([title, username, password, getAddresses(item).sort(), code, notes])
    }
    case "passkey":
      return JSON.stringify([item.type, item.rpId, item.credentialId])
    case "note":
      return JSON.stringify([item.type, item.title, item.body])
  }
}

function getAddresses({ websites, appPackages }: Login): string[] {
  return websites.concat(appPackages.map(({ packageName }) => `androidapp://${packageName}`))
}

function includesLogin(vaultLogin: Login, importedLogin: Login): boolean {
  const vaultAddresses = new Set(getAddresses(vaultLogin))
  return (
    getAddresses(importedLogin).every((address) => vaultAddresses.has(address)) &&
    (importedLogin.totp === null || isSameTotp(importedLogin.totp, vaultLogin.totp)) &&
    vaultLogin.notes.includes(importedLogin.notes)
  )
}
