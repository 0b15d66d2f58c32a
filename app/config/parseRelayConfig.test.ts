import { readFileSync } from "node:fs"
import { parseEnv } from "node:util"
import { describe, expect, it } from "vitest"

import { decodeBase64, encodeBase64Url } from "@core/crypto/bytes"
import { nodeCrypto } from "@dev/nodeCrypto"
import { DEVELOPMENT_PUBLIC_KEY } from "@dev/relay/developmentKey"

import { parseRelayConfig } from "./parseRelayConfig"

const publicKeys = [0, 1].map(() =>
  nodeCrypto.getP256PublicKey(nodeCrypto.generateP256PrivateKey())
)
const RELAY_URL = "https://relay.example"
const RELAY_PUBLIC_KEYS = publicKeys.map(encodeBase64Url).join(", ")

function parseReleaseConfig(changes = {}) {
  const variables = { RELAY_URL, RELAY_PUBLIC_KEYS, ...changes }
  return parseRelayConfig(nodeCrypto, { variables, isRelease: true })
}

describe("parseRelayConfig", () => {
  it("reads the address and each pinned key", () => {
    expect(parseReleaseConfig()).toEqual({ url: RELAY_URL, publicKeys })
  })

  it("accepts .env.example in a debug build", () => {
    const variables = parseEnv(readFileSync(".env.example", "utf8"))

    expect(parseRelayConfig(nodeCrypto, { variables, isRelease: false })).toEqual({
      url: "http://localhost:8787",
      publicKeys: [decodeBase64(DEVELOPMENT_PUBLIC_KEY)],
    })
  })

  it.each([
    ["plain http", { RELAY_URL: "http://relay.example" }],
    ["plain http on loopback", { RELAY_URL: "http://localhost:8787" }],
    [
      "the development key",
      { RELAY_PUBLIC_KEYS: `${RELAY_PUBLIC_KEYS},${DEVELOPMENT_PUBLIC_KEY}` },
    ],
  ])("refuses %s in a release build", (_name, changes) => {
    expect(parseReleaseConfig(changes)).toBeNull()
  })

  it.each([
    ["no address", { RELAY_URL: undefined }],
    ["no key", { RELAY_PUBLIC_KEYS: undefined }],
    ["a key that is not base64url", { RELAY_PUBLIC_KEYS: "<key>" }],
    ["a key of the wrong length", { RELAY_PUBLIC_KEYS: "AAAA" }],
  ])("returns null for %s", (_name, changes) => {
    expect(parseReleaseConfig(changes)).toBeNull()
  })
})
