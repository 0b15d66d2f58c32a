import type { Login } from "@core/vault/model"
import { yieldToEventLoop } from "@core/yieldToEventLoop"

import { findReusedGroups } from "./findReusedGroups"
import { loadStrengthEstimator, type PasswordStrength } from "./loadStrengthEstimator"

export interface AuditReport {
  /** The logins that have a password. */
  loginCount: number
  /** The logins whose password is weak, reused or both. */
  problemCount: number
  weakLogins: Login[]
  /** Each group shares one password. Largest first. */
  reusedGroups: Login[][]
}

export interface AuditOptions {
  /** Strengths by password. The audit adds to it, so that the next one rates only new passwords. */
  strengthCache: Map<string, PasswordStrength>
  /** Receives a number from 0 to 1. */
  onProgress?: (progress: number) => void
  signal?: { readonly aborted: boolean }
}

const TIME_SLICE_MS = 8

/** Finds weak and reused passwords in short tasks. Returns null when it is aborted. */
export async function auditPasswords(
  allLogins: readonly Login[],
  { strengthCache, onProgress, signal }: AuditOptions
): Promise<AuditReport | null> {
  const logins = allLogins.filter((login) => login.password !== "")
  await yieldToEventLoop()
  const estimateStrength = await loadStrengthEstimator()

  const weakLogins: Login[] = []
  let sliceStart = Date.now()
  for (const [index, login] of logins.entries()) {
    if (signal?.aborted) return null
    const strength = strengthCache.get(login.password) ?? estimateStrength(login.password)
    strengthCache.set(login.password, strength)
    if (strength === "veryWeak" || strength === "weak") weakLogins.push(login)

    if (Date.now() - sliceStart >= TIME_SLICE_MS) {
      onProgress?.((index + 1) / logins.length)
      await yieldToEventLoop()
      sliceStart = Date.now()
    }
  }

  await yieldToEventLoop()
  if (signal?.aborted) return null
  const reusedGroups = findReusedGroups(logins)
  const problemCount = new Set([...weakLogins, ...reusedGroups.flat()]).size
  return { loginCount: logins.length, problemCount, weakLogins, reusedGroups }
}
