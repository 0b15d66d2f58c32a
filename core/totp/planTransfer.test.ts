import { expect, it } from "vitest"

import { buildSearchIndex } from "@core/vault/search/searchIndex"
import { nodeCrypto } from "@dev/nodeCrypto"
import { buildLogin, buildTotp } from "@test/builders"

import { planTransfer } from "./planTransfer"
import { addTransferPart } from "./transfer"

const otherTotp = buildTotp({ issuer: "Mail", secret: "MZSXE3TLMV4Q" })
const entry = { kind: "ok", totp: buildTotp({ issuer: "Mail" }) }

function getOutcomes(logins, entries) {
  const transfer = addTransferPart(null, { batchId: 1, partIndex: 0, partCount: 1, entries })
  return planTransfer(nodeCrypto, buildSearchIndex(logins), transfer).map(({ outcome }) => outcome)
}

it.each([
  ["attached", "one login has the issuer and the account", [buildLogin()]],
  ["created", "the login has another account", [buildLogin({ username: "bob" })]],
  ["created", "two logins fit", [buildLogin(), buildLogin()]],
  ["created", "the login has another secret", [buildLogin({ totp: otherTotp })]],
  ["duplicate", "any login has the secret", [buildLogin({ title: "Post", totp: buildTotp() })]],
])("plans the outcome %s when %s", (expectedOutcome, _condition, logins) => {
  expect(getOutcomes(logins, [entry])).toEqual([expectedOutcome])
})

it("attaches only the first of two secrets for one login", () => {
  const outcomes = getOutcomes([buildLogin()], [entry, { kind: "ok", totp: otherTotp }])

  expect(outcomes).toEqual(["attached", "created"])
})

it("adds a repeated entry once", () => {
  expect(getOutcomes([], [entry, entry])).toEqual(["created", "duplicate"])
})
