import type { TransferPart } from "./parseTransferCode"

/** The parts of one Google Authenticator transfer that have been scanned. */
export interface Transfer {
  batchId: number
  partCount: number
  /** Ordered by `partIndex`. */
  parts: TransferPart[]
}

/** Adds `part` in any order. A part of another export starts a new transfer. */
export function addTransferPart(transfer: Transfer | null, part: TransferPart): Transfer {
  const { batchId, partCount } = part
  const isSameBatch = transfer?.batchId === batchId && transfer.partCount === partCount
  const parts = (isSameBatch ? transfer.parts : [])
    .filter(({ partIndex }) => partIndex !== part.partIndex)
    .concat(part)
    .sort((first, second) => first.partIndex - second.partIndex)
  return { batchId, partCount, parts }
}

export function isTransferComplete({ parts, partCount }: Transfer): boolean {
  return parts.length === partCount
}

/** Returns the lowest `partIndex` that has not been scanned. */
export function findMissingPartIndex({ parts }: Transfer): number {
  const gapIndex = parts.findIndex(({ partIndex }, index) => partIndex !== index)
  return gapIndex === -1 ? parts.length : gapIndex
}
