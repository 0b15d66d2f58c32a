import { readdirSync, readFileSync } from "node:fs"
import fc from "fast-check"
import { describe, expect, it } from "vitest"

import { buildPasskey, buildTotp, buildVault } from "@test/builders"
import { createProviderPhone } from "@test/provider/createProviderPhone"
import { buildShopLogin, SHOP_PACKAGE } from "@test/provider/requests"

import { buildSuggestionIndex } from "./buildSuggestionIndex"

const FIXTURE_DIRECTORY = "test/fixtures/provider"

const items = [
  buildShopLogin({ totp: buildTotp(), appPackages: [SHOP_PACKAGE] }),
  buildPasskey({ id: "shop-passkey", credentialId: "Y3JlZGVudGlhbC0x", userHandle: "dXNlci0x" }),
]

function readFixture(path: string) {
  return JSON.parse(readFileSync(`${FIXTURE_DIRECTORY}/${path}`, "utf8"))
}

/** Serialises `value` with its node number `nodeIndex`, in depth-first order, replaced. */
function replaceNode(value: unknown, nodeIndex: number, replacement: unknown) {
  let nodeCount = 0
  return JSON.stringify(value, (_key, node) => (nodeCount++ === nodeIndex ? replacement : node))
}

describe("the fixtures that the Kotlin tests also read", () => {
  it.each([
    ["fillFormInBrowser", "form"],
    ["fillFormInApp", "form"],
    ["getPasswordInApp", "password"],
    ["getPasswordOnIos", "password"],
    ["savePasswordInApp", "done"],
    ["saveTwoStepForm", "done"],
  ])("answers %s with the %s fixture", async (requestName, responseName) => {
    const phone = await createProviderPhone({ items })

    const { response } = await phone.openSheet(readFixture(`requests/${requestName}.json`), "save")

    expect(response).toEqual(readFixture(`responses/${responseName}.json`))
  })

  it.each([
    ["fillNewPassword", ["save"], "form"],
    ["getOneTimeCodeOnIos", [], "text"],
    ["createPasskeyInBrowser", ["save"], "passkey"],
    ["createPasskeyOnIos", ["save"], "passkey"],
    ["getPasskeyInBrowser", [], "passkey"],
    ["listCredentialsOnIos", ["shop-passkey"], "passkey"],
    ["listCredentialsOnIos", ["shop-login"], "password"],
  ])("answers %s after pressing %j with kind %s", async (requestName, controlIds, kind) => {
    const phone = await createProviderPhone({ items })

    const sheet = await phone.openSheet(readFixture(`requests/${requestName}.json`), ...controlIds)

    expect(sheet.response.kind).toBe(kind)
  })

  it("builds the suggestions of the index fixture", () => {
    const fixture = readFixture("suggestionIndex.json")

    const index = buildSuggestionIndex(buildVault({ items }), null)

    expect(Object.keys(index)).toEqual(Object.keys(fixture))
    expect(index).toMatchObject({
      logins: fixture.logins,
      passkeys: fixture.passkeys,
      browsers: expect.arrayContaining(fixture.browsers),
    })
  })
})

it("ends each mutated request with exactly one typed response", async () => {
  const requests = readdirSync(`${FIXTURE_DIRECTORY}/requests`).map((name) =>
    readFixture(`requests/${name}`)
  )
  const replacements = fc.oneof(
    fc.jsonValue(),
    fc.string({ unit: "binary" }),
    fc.constant("x".repeat(200_000))
  )

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...requests),
      fc.nat(30),
      replacements,
      async (request, nodeIndex, replacement) => {
        const phone = await createProviderPhone({ items })

        const sheet = await phone.openSheet(replaceNode(request, nodeIndex, replacement), "save")
        sheet.controller.cancel()

        expect(sheet.responses).toHaveLength(1)
        expect(sheet.response.name).not.toBe("UnknownError")
      }
    ),
    { seed: 3, numRuns: 500 }
  )
})
