import { expect, it } from "vitest"

import { DEVELOPMENT_SIGNING_KEY } from "@dev/relay/developmentKey"

import { parseConfig } from "./config"
import { generateSigningKey } from "./signingKey"

const environment = {
  DATABASE_URL: "postgres://relay@database.example/fernkey",
  PUBLIC_URL: "https://relay.example/",
  SIGNING_KEY: generateSigningKey().signingKey,
}

it("listens on loopback and trusts no proxy by default", () => {
  expect(parseConfig(environment)).toMatchObject({ host: "127.0.0.1", trustedProxies: [] })
})

it("derives the relying party from PUBLIC_URL", () => {
  expect(parseConfig(environment)).toMatchObject({
    publicUrl: "https://relay.example",
    rpId: "relay.example",
  })
})

it("names every missing variable", () => {
  expect(() => parseConfig({})).toThrow(
    "DATABASE_URL: is required\nPUBLIC_URL: is required\nSIGNING_KEY: is required"
  )
})

it.each([
  ["DATABASE_URL", "mysql://database.example/fernkey"],
  ["PUBLIC_URL", "http://relay.example"],
  ["PUBLIC_URL", "https://relay.example/api"],
  ["SIGNING_KEY", "not-a-key"],
  ["PORT", "eighty"],
  ["TRUSTED_PROXIES", "true"],
  ["ADDRESS_RATE_LIMIT", "0"],
])("refuses %s=%s", (name, value) => {
  expect(() => parseConfig({ ...environment, [name]: value })).toThrow(`${name}: `)
})

it.each([undefined, "production"])(
  "refuses the development key when NODE_ENV is %s",
  (NODE_ENV) => {
    const variables = { ...environment, NODE_ENV, SIGNING_KEY: DEVELOPMENT_SIGNING_KEY }

    expect(() => parseConfig(variables)).toThrow("SIGNING_KEY: is the published development key")
  }
)
