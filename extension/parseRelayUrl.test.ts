import { expect, it } from "vitest"

import { parseRelayUrl } from "./parseRelayUrl"

it("returns the origin without a trailing slash", () => {
  expect(parseRelayUrl("https://relay.example/", "production")).toBe("https://relay.example")
})

it("accepts plain HTTP in a development build", () => {
  expect(parseRelayUrl("http://localhost:8787", "development")).toBe("http://localhost:8787")
})

it.each([undefined, "", "relay.example", "http://localhost:8787", "https://relay.example/api"])(
  "refuses %j in a production build",
  (relayUrl) => {
    expect(() => parseRelayUrl(relayUrl, "production")).toThrow("RELAY_URL must be an origin")
  }
)
