import type { ReactElement } from "react"

import type { FakeCameraState } from "@dev/services/createFakeCameraService"
import type { FakeServices } from "@dev/services/createFakeServices"

const SAMPLE_LINK = "otpauth://totp/Dropbox:ann@mail.example?secret=JBSWY3DPEHPK3PXP&issuer=Dropbox"

interface CameraControlsProps {
  services: Pick<FakeServices, "camera" | "links">
}

export function CameraControls({ services: { camera, links } }: CameraControlsProps): ReactElement {
  return (
    <>
      <h2>Camera and links</h2>
      <div className="controls">
        <label>
          When the scanner opens
          <select
            onChange={(event) => {
              camera.state.access = event.target.value as FakeCameraState["access"]
            }}
          >
            <option value="allowed">Camera allowed</option>
            <option value="denied">Camera denied</option>
            <option value="noCamera">No camera</option>
          </select>
        </label>
        <button onClick={() => links.openLink(SAMPLE_LINK)}>Open an otpauth:// link</button>
      </div>
    </>
  )
}
