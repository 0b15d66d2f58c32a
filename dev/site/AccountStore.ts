import { randomBytes, randomUUID, scryptSync, timingSafeEqual } from "node:crypto"
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs"
import { dirname } from "node:path"

import type { AccountIdentity } from "@core/crossDevice/relayApi"

export interface StoredPasskey {
  id: string
  /** COSE, base64url. */
  publicKey: string
  counter: number
}

export interface Account {
  id: string
  username: string
  /** Null for an account that signs in through the relay. */
  password: { salt: string; hash: string } | null
  passkeys: StoredPasskey[]
}

/** The example site's user table. With `filePath`, it survives a restart. */
export class AccountStore {
  private readonly accounts: Account[] = []

  constructor(private readonly filePath?: string) {
    if (filePath && existsSync(filePath)) {
      this.accounts = JSON.parse(readFileSync(filePath, "utf8")) as Account[]
    }
  }

  /** Returns null when `username` is taken. */
  createWithPassword(username: string, password: string): Account | null {
    if (this.findByUsername(username)) return null
    const salt = randomBytes(16).toString("base64url")
    const hash = hashPassword(password, salt).toString("base64url")
    return this.addAccount({ id: randomUUID(), username, password: { salt, hash }, passkeys: [] })
  }

  verifyPassword(username: string, password: string): Account | null {
    const account = this.findByUsername(username)
    if (!account?.password) return null
    const { salt, hash } = account.password
    const isCorrect = timingSafeEqual(hashPassword(password, salt), Buffer.from(hash, "base64url"))
    return isCorrect ? account : null
  }

  /** Identifies the user by `accountId`, because an unlinked handle can be taken by someone else. */
  findOrCreateLinked({ accountId, handle }: AccountIdentity): Account {
    const id = `fernkey:${accountId}`
    const account = this.accounts.find((candidate) => candidate.id === id)
    return account ?? this.addAccount({ id, username: handle, password: null, passkeys: [] })
  }

  findByPasskeyId(passkeyId: string): Account | undefined {
    return this.accounts.find(({ passkeys }) => passkeys.some(({ id }) => id === passkeyId))
  }

  savePasskey(account: Account, passkey: StoredPasskey): void {
    account.passkeys = [...account.passkeys.filter(({ id }) => id !== passkey.id), passkey]
    this.writeFile()
  }

  private findByUsername(username: string): Account | undefined {
    const lowerCaseUsername = username.toLowerCase()
    return this.accounts.find((account) => account.username.toLowerCase() === lowerCaseUsername)
  }

  private addAccount(account: Account): Account {
    this.accounts.push(account)
    this.writeFile()
    return account
  }

  private writeFile(): void {
    if (!this.filePath) return
    mkdirSync(dirname(this.filePath), { recursive: true })
    writeFileSync(this.filePath, JSON.stringify(this.accounts))
  }
}

function hashPassword(password: string, salt: string): Buffer {
  return scryptSync(password, salt, 32)
}
