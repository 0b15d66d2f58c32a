import { assertItemCount } from "./limits"

/**
 * Receives a fraction from 0 to 1. The import awaits it, so the listener can let the UI render,
 * or reject to cancel the import.
 */
export type ProgressListener = (progress: number) => Promise<void>

const BATCH_SIZE = 50

/** Returns a listener for one stage, which spans `start` to `end` of the whole progress. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number
): ProgressListener {
  return (progress) => onProgress(start + progress * (end - start))
}

/** Maps `records` in batches. Refuses the file when they exceed the item limit. */
export async function mapRecords<Input, Output>(
  records: readonly Input[],
  onProgress: ProgressListener,
  mapRecord: (record: Input) => Output
): Promise<Output[]> {
  assertItemCount(records.length)
  const outputs: Output[] = []
  for (let index = 0; index < records.length; index += BATCH_SIZE) {
    await onProgress(index / records.length)
    for (const record of records.slice(index, index + BATCH_SIZE)) outputs.push(mapRecord(record))
  }
  return outputs
}
