import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { eraseVault } from "@core/vault/lifecycle"
import type { PromptResult } from "@dev/services/FakeDevice"

import { CameraControls } from "./camera/CameraControls"
import type { PreviewHandle } from "./PreviewHandle"

const PROMPT_RESULT_LABELS: Record<PromptResult, string> = {
  ok: "Recognised",
  cancelled: "Cancelled",
  lockedOut: "Five failures",
  authenticationFailed: "Sensor error",
}

export const DeviceControls = observer(function DeviceControls({
  preview,
}: {
  preview: PreviewHandle
}): ReactElement {
  const { device, services } = preview

  function renderCheckbox(
    label: string,
    name: "isEnrolled" | "isOffline" | "isDiskFull"
  ): ReactElement {
    return (
      <label>
        {label}
        <input
          type="checkbox"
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

  function reloadAfter(task: Promise<void>): void {
    void task.then(preview.flushDisk).then(() => parent.location.reload())
  }

  return (
    <>
      <h1>Fernkey preview</h1>
      <p>The real app on a simulated phone.</p>

      <h2>Vault</h2>
      <div className="controls">
        <button onClick={() => reloadAfter(preview.installVault())}>Load sample vault</button>
        <button onClick={() => reloadAfter(eraseVault(services))}>Fresh install</button>
      </div>

      <h2>Autofill and passkeys</h2>
      <div className="controls">
        <button onClick={() => preview.showBrowser(true)}>Open the browser</button>
      </div>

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
        {renderCheckbox("Enrolled", "isEnrolled")}
        <button onClick={() => device.changeEnrolledBiometrics()}>Add a fingerprint</button>
        <button onClick={() => device.resetScreenLock()}>Reset the screen lock</button>
      </div>

      <h2>Device</h2>
      <div className="controls">
        {renderCheckbox("Offline", "isOffline")}
        {renderCheckbox("Storage full", "isDiskFull")}
        <label>
          Clipboard <output>{device.clipboard?.text ?? "Empty"}</output>
        </label>
        <label>
          Opened <output>{device.openedTarget ?? "Nothing"}</output>
        </label>
        <button onClick={toggleBackground}>
          {device.appState === "active" ? "Send to background" : "Return to the app"}
        </button>
        <button onClick={() => device.leaveApp(61)}>Leave for 61 s</button>
      </div>

      <CameraControls services={services} />
    </>
  )
})
