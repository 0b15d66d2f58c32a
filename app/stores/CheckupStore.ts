import { action, makeObservable, observable, observableRef, reaction, runInAction } from "mobx"

import { auditPasswords, type AuditReport } from "@core/passwords/auditPasswords"
import type { PasswordStrength } from "@core/passwords/loadStrengthEstimator"
import { isLogin } from "@core/vault/items"
import type { SearchEntry } from "@core/vault/search/searchIndex"

import type { SessionStore } from "./SessionStore"

/** The password audit. Once started, it follows each change of the vault until the next lock. */
export class CheckupStore {
  /** Null until an audit has finished. */
  report: AuditReport | null = null
  /** From 0 to 1 during an audit that takes more than one task, and otherwise null. */
  progress: number | null = null
  private readonly strengthCache = new Map<string, PasswordStrength>()
  private abortController: AbortController | null = null
  private stopObserving: (() => void) | null = null

  constructor(private readonly session: Pick<SessionStore, "vaultStore">) {
    makeObservable<this, "reset">(this, {
      report: observableRef,
      progress: observable,
      reset: action,
    })
  }

  start(): void {
    if (this.stopObserving || !this.session.vaultStore) return
    this.stopObserving = reaction(
      () => this.session.vaultStore?.searchIndex,
      (index) => (index ? void this.runAudit(index) : this.reset()),
      { fireImmediately: true }
    )
  }

  private async runAudit(index: SearchEntry[]): Promise<void> {
    this.abortController?.abort()
    this.abortController = new AbortController()
    const { signal } = this.abortController
    const report = await auditPasswords(index.map(({ item }) => item).filter(isLogin), {
      strengthCache: this.strengthCache,
      // Whole percentages keep the screen from rendering after every task.
      onProgress: (progress) =>
        runInAction(() => (this.progress = Math.floor(progress * 100) / 100)),
      signal,
    })
    if (signal.aborted) return
    runInAction(() => {
      this.report = report
      this.progress = null
    })
  }

  private reset(): void {
    this.abortController?.abort()
    this.stopObserving?.()
    this.stopObserving = null
    this.strengthCache.clear()
    this.report = null
    this.progress = null
  }
}
