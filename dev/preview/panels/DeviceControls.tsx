import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import type { PromptResult } from "@dev/services/FakeDevice"

import { CameraControls } from "../camera/CameraControls"
import type { PreviewHandle } from "../PreviewHandle"

const PROMPT_RESULT_LABELS: Record<PromptResult, string> = {
  ok: "Recognized",
  cancelled: "Cancelled",
  lockedOut: "Five failures",
  authenticationFailed: "Sensor error",
}

export const DeviceControls = observer(function DeviceControls({
  preview,
}: {
  preview: PreviewHandle
}): ReactElement {
  const { device, services, pageLocation } = preview

  function renderCheckbox(
    label: string,
    name: "isEnrolled" | "isOffline" | "isDiskFull"
  ): ReactElement {
    return (
      <label>
        {label}
        <input
          type="checkbox"
          role="switch"
          checked={device[name]}
          onChange={(event) => device.set({ [name]: event.target.checked })}
        />
      </label>
    )
  }

  function toggleBackground(): void {
    preview.showBrowser(false)
    device.set({ appState: device.appState === "active" ? "background" : "active" })
  }

  return (
    <section className="panel" aria-label="Device controls">
      <h2>Biometrics</h2>
      <div className="controls">
        <label>
          Prompt result
          <select
            value={device.biometricResult}
            onChange={(event) =>
              device.set({ biometricResult: event.target.value as PromptResult })
            }
          >
            {Object.entries(PROMPT_RESULT_LABELS).map(([value, label]) => (
              <option key={value} value={value}>
                {label}
              </option>
            ))}
          </select>
        </label>
        {renderCheckbox("Fingerprint or face enrolled", "isEnrolled")}
        <button onClick={() => device.changeEnrolledBiometrics()}>Add a fingerprint</button>
        <button onClick={() => device.resetScreenLock()}>Reset the screen lock</button>
        <p>Both invalidate a key, as the next unlock shows.</p>
      </div>

      <h2>Device</h2>
      <div className="controls">
        <label>
          System
          <select
            value={device.platform}
            onChange={(event) => pageLocation.assign(`?platform=${event.target.value}`)}
          >
            <option value="android">Android</option>
            <option value="ios">iOS</option>
          </select>
        </label>
        {renderCheckbox("Offline", "isOffline")}
        {renderCheckbox("Storage full", "isDiskFull")}
        <label>
          Clipboard <output>{device.clipboard?.text ?? "Empty"}</output>
        </label>
        <label>
          Last opened <output>{device.openedTarget ?? "Nothing"}</output>
        </label>
        <button onClick={toggleBackground}>
          {device.appState === "active" ? "Send to background" : "Return to the app"}
        </button>
        <button onClick={() => device.leaveApp(61)}>Leave for 61 s</button>
        <button
          className="danger"
          onClick={() => void preview.clearDisk().then(() => pageLocation.reload())}
        >
          Erase the phone
        </button>
      </div>

      <CameraControls services={services} />
    </section>
  )
})
