import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import type { FakeDevice } from "@dev/services/FakeDevice"

/** Stands in for the phone's biometric and screen lock dialogs. */
export const SystemPrompt = observer(function SystemPrompt({
  device,
}: {
  device: FakeDevice
}): ReactElement | null {
  if (!device.openPrompt) return null
  const { slot, title } = device.openPrompt
  return (
    <div className="system-prompt" role="status">
      <h2>{title}</h2>
      {slot === "biometric" ? "Simulated biometric prompt" : "Simulated screen lock prompt"}
    </div>
  )
})
