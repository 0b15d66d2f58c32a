import type { CryptoProvider } from "@core/crypto/CryptoProvider"
import { generateUuid } from "@core/crypto/uuid"
import type { ItemMetadata } from "@core/vault/model"

import type { EntryMetadata } from "./ImportEntry"

export interface ConversionContext {
  crypto: CryptoProvider
  platform: "android" | "ios"
  now: string
  generateId: () => string
}

const ID_COUNTER_LENGTH = 6

/**
 * Returns a generator of UUIDs that share 98 random bits and end in a counter. A call to the
 * system's random source for each item would take a fifth of the whole import.
 */
export function createIdGenerator(crypto: CryptoProvider): () => string {
  const prefix = generateUuid(crypto).slice(0, -ID_COUNTER_LENGTH)
  let idCount = 0
  return () => prefix + (idCount++).toString(16).padStart(ID_COUNTER_LENGTH, "0")
}

export function convertMetadata(
  title: string,
  { favorite = false, createdAt, updatedAt }: EntryMetadata,
  { generateId, now }: ConversionContext
): Omit<ItemMetadata, "deleted"> {
  const creationTimestamp = convertTime(createdAt, now)
  const updateTimestamp = convertTime(updatedAt, now)
  return {
    id: generateId(),
    title,
    favorite,
    createdAt: creationTimestamp ?? updateTimestamp ?? now,
    updatedAt: updateTimestamp ?? creationTimestamp ?? now,
  }
}

/** Returns null for a missing time, and for a future one, which would win every backup merge. */
export function convertTime(time: number | undefined, now: string): string | null {
  return time && time > 0 && time <= Date.parse(now) ? new Date(time).toISOString() : null
}
