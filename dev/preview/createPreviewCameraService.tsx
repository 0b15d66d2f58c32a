import {
  createFakeCameraService,
  type FakeCameraService,
} from "@dev/services/createFakeCameraService"
import type { FakeDevice } from "@dev/services/FakeDevice"

import { CameraInput } from "./camera/CameraInput"

/** The fake camera, with a form in its viewfinder that takes text or an image. */
export function createPreviewCameraService(device: FakeDevice): FakeCameraService {
  const camera = createFakeCameraService(device)
  return {
    ...camera,
    CameraView: (props) => (
      <div className="camera" data-torch={props.torchMode}>
        <camera.CameraView {...props} />
        {props.isActive && <CameraInput camera={camera} />}
      </div>
    ),
  }
}
