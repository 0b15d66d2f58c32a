import "./camera.css"

import { type ReactElement, useEffect, useState } from "react"

import type { FakeCameraService } from "@dev/services/createFakeCameraService"

import { readImagePixels } from "./readImagePixels"

/** Hands typed, pasted, dropped or chosen content to the fake camera. */
export function CameraInput({ camera }: { camera: FakeCameraService }): ReactElement {
  const [isImageUnreadable, setIsImageUnreadable] = useState(false)

  async function scanFile(file: File): Promise<void> {
    const image = await readImagePixels(file).catch(() => null)
    setIsImageUnreadable(!image || !camera.showImage(image))
  }

  function scanDataTransfer(event: Event, data: DataTransfer | null): void {
    event.preventDefault()
    const file = data?.files[0]
    if (file) void scanFile(file)
    else if (data) camera.showText(data.getData("text/plain"))
  }

  useEffect(() => {
    const controller = new AbortController()
    const { signal } = controller
    addEventListener("paste", (event) => scanDataTransfer(event, event.clipboardData), { signal })
    addEventListener("drop", (event) => scanDataTransfer(event, event.dataTransfer), { signal })
    addEventListener("dragover", (event) => event.preventDefault(), { signal })
    return () => controller.abort()
  })

  return (
    <div className="camera-input">
      <output>{isImageUnreadable ? "No QR code found" : "Simulated camera"}</output>
      <input
        aria-label="Code text"
        placeholder="Paste text or an image"
        onKeyDown={(event) => {
          if (event.key === "Enter") camera.showText(event.currentTarget.value)
        }}
      />
      <label>
        Choose an image
        <input
          type="file"
          accept="image/*"
          onChange={({ target }) => {
            if (target.files?.[0]) void scanFile(target.files[0])
            // Lets the same file be chosen again.
            target.value = ""
          }}
        />
      </label>
    </div>
  )
}
