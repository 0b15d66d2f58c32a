import { describe, expect, it } from "vitest"

import { parseOrigin } from "@core/matching/parseOrigin"
import { buildLogin, buildPasskey, buildVault, NOW } from "@test/builders"
import { InMemoryRelay } from "@test/relay/InMemoryRelay"
import { linkAccount } from "@test/relay/phoneSteps"

import { matchAccounts } from "./matchAccounts"

function buildShopLogin(fields = {}) {
  return buildLogin({ websites: ["shop.example"], ...fields })
}

function listAccounts(vaultFields, { origin = "https://shop.example", ...query } = {}) {
  const match = matchAccounts(buildVault(vaultFields), {
    site: parseOrigin(origin),
    authMethod: "siteCredential",
    requestedAccount: null,
    ...query,
  })
  if (match.kind !== "ok") return match.kind
  return match.accounts.map(({ method, name }) => `${method}:${name}`)
}

describe("matchAccounts for a site credential", () => {
  it("matches a subdomain of a saved website", () => {
    const query = { origin: "https://login.shop.example" }

    expect(listAccounts({ items: [buildShopLogin()] }, query)).toEqual(["password:ann"])
  })

  it.each(["https://notshop.example", "https://shop.example.test"])(
    "offers %s nothing",
    (origin) => {
      expect(listAccounts({ items: [buildShopLogin(), buildPasskey()] }, { origin })).toEqual([])
    }
  )

  it("offers the passkey in place of the password of the same username", () => {
    const items = [buildShopLogin(), buildShopLogin({ username: "bob" }), buildPasskey()]

    expect(listAccounts({ items })).toEqual(["passkey:ann", "password:bob"])
  })

  it("offers a login's attached passkey for that login's username", () => {
    const login = buildShopLogin()
    const items = [login, buildPasskey({ userName: "customer-17", loginId: login.id })]

    expect(listAccounts({ items }, { requestedAccount: "ann" })).toEqual(["passkey:customer-17"])
  })

  it("offers a plain http origin no passkey", () => {
    const items = [buildShopLogin(), buildPasskey()]

    expect(listAccounts({ items }, { origin: "http://shop.example" })).toEqual(["password:ann"])
  })

  it("omits a login without a password", () => {
    expect(listAccounts({ items: [buildShopLogin({ password: "" })] })).toEqual([])
  })

  it("lists the most recently used login first", () => {
    const items = [buildShopLogin(), buildShopLogin({ username: "bob", lastUsedAt: NOW })]

    expect(listAccounts({ items })).toEqual(["password:bob", "password:ann"])
  })

  it("offers only the requested account, ignoring case", () => {
    const items = [buildShopLogin(), buildShopLogin({ username: "bob" })]

    expect(listAccounts({ items }, { requestedAccount: "Bob" })).toEqual(["password:bob"])
  })

  it("reports a mismatch when the requested account belongs to another site", () => {
    const items = [buildShopLogin(), buildLogin({ username: "bob" })]

    expect(listAccounts({ items }, { requestedAccount: "bob" })).toBe("mismatch")
  })
})

describe("matchAccounts for a delivery", () => {
  it("offers the login and never a passkey", () => {
    const items = [buildShopLogin(), buildPasskey()]

    expect(listAccounts({ items }, { authMethod: null })).toEqual(["password:ann"])
  })
})

describe("matchAccounts for the linked account", async () => {
  const linkedAccount = await linkAccount(new InMemoryRelay().client, "fern")
  const authMethod = "linkedAccount"

  it("offers the linked account alone", () => {
    const vaultFields = { linkedAccount, items: [buildShopLogin()] }

    expect(listAccounts(vaultFields, { authMethod })).toEqual(["linkedAccount:fern"])
  })

  it("offers nothing when no account is linked", () => {
    expect(listAccounts({ items: [buildShopLogin()] }, { authMethod })).toEqual([])
  })

  it("reports a mismatch for another handle", () => {
    expect(listAccounts({ linkedAccount }, { authMethod, requestedAccount: "bob" })).toBe(
      "mismatch"
    )
  })
})
