import type { PlatformServices } from "@app/services/PlatformServices"
import { getTimestamp } from "@core/clock"
import type { ExportContents, Refusal } from "@core/importers/readExportFile"
import { yieldToEventLoop } from "@core/yieldToEventLoop"

/** How long the import runs before it lets the screen render and handle touches. */
const TIME_SLICE_MS = 40

interface ReadRequest {
  bytes: Uint8Array
  passphrase?: string
  signal?: AbortSignal
  onProgress: (progress: number) => void
}

type ReadOutcome =
  ExportContents | Refusal | { kind: "refused"; reason: "unreadable" } | { kind: "cancelled" }

/** Loads the importers on first use, which keeps them and their libraries out of start-up. */
export async function readFileInSlices(
  { clock, crypto, device }: PlatformServices,
  { bytes, passphrase, signal, onProgress }: ReadRequest
): Promise<ReadOutcome> {
  await yieldToEventLoop()
  let sliceStartTime = clock.getElapsedTime()

  async function handleProgress(progress: number): Promise<void> {
    if (signal?.aborted) throw new Error("Import aborted")
    if (clock.getElapsedTime() - sliceStartTime < TIME_SLICE_MS) return
    onProgress(progress)
    await yieldToEventLoop()
    sliceStartTime = clock.getElapsedTime()
  }

  const { readExportFile } = await import("@core/importers/readExportFile")
  const options = { crypto, platform: device.platform, now: getTimestamp(clock), passphrase }
  const outcome = await readExportFile(bytes, { ...options, onProgress: handleProgress })
    // Besides an abort, key derivation rejects when the phone has too little free memory.
    .catch((): ReadOutcome => ({ kind: "refused", reason: "unreadable" }))
  return signal?.aborted ? { kind: "cancelled" } : outcome
}
