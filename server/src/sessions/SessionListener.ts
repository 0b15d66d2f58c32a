import { EventEmitter } from "node:events"
import type { FastifyBaseLogger } from "fastify"
import { Client } from "pg"

import { getConnectionOptions } from "../database/openDatabase"

const CHECK_INTERVAL_MS = 1000

export interface SessionSubscription {
  /** Resolves once the session may have ended since subscribing, or after `timeoutMs`. */
  waitForChange: (timeoutMs: number) => Promise<void>
  unsubscribe: () => void
}

/**
 * Tells waiting requests that a session ended on any instance. It checks its `LISTEN` connection
 * every second, since a silently dropped one would otherwise look like an idle one.
 */
export class SessionListener {
  isClosed = false
  private client: Client | null = null
  private checkTimer: ReturnType<typeof setTimeout> | undefined
  private runningCheck: Promise<void> | undefined
  /** Its event names are session ids. */
  private readonly subscribers = new EventEmitter().setMaxListeners(0)

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: FastifyBaseLogger
  ) {}

  get isConnected(): boolean {
    return this.client !== null
  }

  async start(): Promise<void> {
    await this.connect()
    this.scheduleCheck()
  }

  subscribe(sid: string): SessionSubscription {
    let onChange: () => void
    let timer: ReturnType<typeof setTimeout> | undefined
    const change = new Promise<void>((resolve) => {
      onChange = resolve
      this.subscribers.on(sid, resolve)
      if (this.isClosed) resolve()
    })
    return {
      waitForChange: (timeoutMs) => {
        timer = setTimeout(onChange, timeoutMs)
        return change
      },
      unsubscribe: () => {
        clearTimeout(timer)
        this.subscribers.off(sid, onChange)
      },
    }
  }

  async close(): Promise<void> {
    this.isClosed = true
    clearTimeout(this.checkTimer)
    this.notifyAllSubscribers()
    await this.runningCheck
    await this.disconnect()
  }

  private scheduleCheck(): void {
    this.checkTimer = setTimeout(() => {
      this.runningCheck = this.checkConnection()
    }, CHECK_INTERVAL_MS)
  }

  private async checkConnection(): Promise<void> {
    try {
      if (this.client) await this.client.query("SELECT 1")
      else await this.connect()
    } catch (error) {
      this.logger.warn({ err: error }, "The LISTEN connection is down")
      await this.disconnect()
    }
    if (!this.isClosed) this.scheduleCheck()
  }

  private async connect(): Promise<void> {
    const client = new Client(getConnectionOptions(this.databaseUrl))
    client.on("error", (error) => this.logger.warn({ err: error }, "The LISTEN connection failed"))
    client.on("notification", ({ payload = "" }) => this.subscribers.emit(payload))
    try {
      await client.connect()
      await client.query("LISTEN session_ended")
    } catch (error) {
      await client.end()
      throw error
    }
    this.client = client
    // PostgreSQL does not replay the notifications that it sent while nobody listened.
    this.notifyAllSubscribers()
  }

  private async disconnect(): Promise<void> {
    const { client } = this
    this.client = null
    await client?.end()
  }

  private notifyAllSubscribers(): void {
    for (const sid of this.subscribers.eventNames()) this.subscribers.emit(sid)
  }
}
