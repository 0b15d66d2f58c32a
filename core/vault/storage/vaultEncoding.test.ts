import { expect, it } from "vitest"

import { createEmptyVault } from "@core/vault/createEmptyVault"
import { nodeCrypto } from "@dev/nodeCrypto"
import { buildNote } from "@test/builders"

import { decodeVault, encodeVault } from "./vaultEncoding"

it.each([0, 1, 250, 251, 501])("round-trips a vault of %i multi-line notes", (itemCount) => {
  const items = Array.from({ length: itemCount }, (_, index) => buildNote({ body: `鍵\n${index}` }))
  const vault = { ...createEmptyVault(), items }

  expect(decodeVault(nodeCrypto, encodeVault(nodeCrypto, vault))).toEqual(vault)
})
