import type { AutofillService, AutofillStatus } from "@app/services/AutofillService"
import type { SuggestionIndex } from "@core/provider/SuggestionIndex"

import type { FakeDevice } from "./FakeDevice"

const INDEX_PATH = "autofill/index"
const STATUS_PATH = "autofill/status"

export interface FakeAutofillService extends AutofillService {
  /** Returns what the system would suggest from, or null before the first publication. */
  readIndex: () => SuggestionIndex | null
  setStatus: (changes: Partial<AutofillStatus>) => void
}

/** Opening a settings page turns its switch on and returns to the app, as the user would. */
export function createFakeAutofillService(device: FakeDevice): FakeAutofillService {
  function readJson<Content>(path: string): Content | null {
    const bytes = device.disk.get(path)
    return bytes ? (JSON.parse(new TextDecoder().decode(bytes)) as Content) : null
  }

  function readStatus(): AutofillStatus {
    const androidSwitch = device.platform === "android" ? "disabled" : "unsupported"
    return {
      autofill: "disabled",
      credentialProvider: androidSwitch,
      chrome: androidSwitch,
      ...readJson<Partial<AutofillStatus>>(STATUS_PATH),
    }
  }

  function setStatus(changes: Partial<AutofillStatus>): void {
    const json = JSON.stringify({ ...readJson<object>(STATUS_PATH), ...changes })
    device.disk.set(STATUS_PATH, new TextEncoder().encode(json))
  }

  return {
    getStatus: () => Promise.resolve(readStatus()),
    setStatus,
    openSettings(setting) {
      device.set({ openedTarget: `Settings for ${setting}` })
      setStatus({ [setting]: "enabled" })
      return Promise.resolve(device.leaveApp(1))
    },
    publishIndex: (indexJson) =>
      Promise.resolve(device.disk.set(INDEX_PATH, new TextEncoder().encode(indexJson))),
    readIndex: () => readJson<SuggestionIndex>(INDEX_PATH),
  }
}
