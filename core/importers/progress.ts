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

/**
 * Maps `records` in batches, each to one output or, like `flatMap`, to several. Refuses the file as
 * soon as the records or the outputs exceed the item limit.
 */
export async function mapRecords<Input, Output>(
  records: readonly Input[],
  onProgress: ProgressListener,
  mapRecord: (record: Input) => Output | Output[]
): Promise<Output[]> {
  assertItemCount(records.length)
  const outputs: Output[] = []
  for (let index = 0; index < records.length; index += BATCH_SIZE) {
    await onProgress(index / records.length)
    const batch = records.slice(index, index + BATCH_SIZE)
    for (const output of batch.flatMap(mapRecord)) outputs.push(output)
    assertItemCount(outputs.length)
  }
  return outputs
}
