import type { FakeDevice } from "@dev/services/FakeDevice"

import { createFakeNativeHost, findAction, type HostOutput } from "./createFakeNativeHost"
import { runInJsc } from "./runInJsc"

export interface RequestOptions {
  device: FakeDevice
  requestJson: string
  /** The text of each row or button to tap after the prompt, in order. */
  taps?: string[]
  /** Called with the idle shell before the bundle is loaded, and again after the last tap. */
  inspectProcess?: (processId: number | undefined) => void
}

export async function runRequestInJsc(options: RequestOptions): Promise<HostOutput> {
  const { device, requestJson, taps = [], inspectProcess } = options
  const { host, output } = createFakeNativeHost(device)
  await runInJsc(host, async (shell) => {
    inspectProcess?.(shell.processId)
    await shell.call("createSession", requestJson)
    await shell.call("start")
    for (const text of taps) await shell.call("performAction", ...findAction(output, text))
    inspectProcess?.(shell.processId)
  })
  return output
}
