import { expect, it } from "vitest"

import { buildLogin } from "@test/builders"

import { auditPasswords } from "./auditPasswords"

const STRONG_PASSWORD = "vT7#qLm2!xRw9$eK"

function auditLogins(logins, options = {}) {
  return auditPasswords(logins, { strengthCache: new Map(), ...options })
}

function buildLogins(password, hosts) {
  return hosts.map((host) => buildLogin({ password, websites: [host] }))
}

it("lists the logins with a weak password", async () => {
  const weakLogin = buildLogin({ password: "espresso1" })

  const report = await auditLogins([weakLogin, buildLogin({ password: STRONG_PASSWORD })])

  expect(report.weakLogins).toEqual([weakLogin])
})

it("groups the logins that share a password, largest group first", async () => {
  const pair = buildLogins(STRONG_PASSWORD, ["a.example", "b.example"])
  const triple = buildLogins(`${STRONG_PASSWORD}2`, ["c.example", "d.example", "e.example"])

  const report = await auditLogins([...pair, ...triple])

  expect(report.reusedGroups).toEqual([triple, pair])
})

it("does not count one account on two subdomains as reuse", async () => {
  const report = await auditLogins(buildLogins(STRONG_PASSWORD, ["a.example", "login.a.example"]))

  expect(report.reusedGroups).toEqual([])
})

it("counts a login that is both weak and reused once", async () => {
  const report = await auditLogins(buildLogins("1987", ["a.example", "b.example"]))

  expect(report.problemCount).toBe(2)
})

it("ignores logins without a password", async () => {
  const report = await auditLogins(buildLogins("", ["a.example", "b.example"]))

  expect(report).toMatchObject({ loginCount: 0, problemCount: 0 })
})

it("takes a cached strength instead of rating the password again", async () => {
  const strengthCache = new Map([[STRONG_PASSWORD, "weak"]])

  const report = await auditLogins([buildLogin({ password: STRONG_PASSWORD })], { strengthCache })

  expect(report.weakLogins).toHaveLength(1)
})

it("caches no further password after it is aborted", async () => {
  const logins = Array.from({ length: 5000 }, (_value, index) =>
    buildLogin({ password: `fern${index}` })
  )
  const strengthCache = new Map()
  const controller = new AbortController()
  const onProgress = () => {
    controller.abort()
    strengthCache.clear()
  }

  const report = await auditLogins(logins, { strengthCache, onProgress, signal: controller.signal })

  expect(report).toBeNull()
  expect(strengthCache.size).toBe(0)
})
