import type { FileService } from "@app/services/FileService"
import { toArrayBuffer } from "@core/crypto/bytes"
import type { FakeDevice } from "@dev/services/FakeDevice"

/** Picks with the browser's file dialog, and saves as a download. */
export function createPreviewFileService(device: FakeDevice): FileService {
  return {
    async pickFile(maxByteLength) {
      const file = await openFileDialog()
      if (!file) return { kind: "cancelled" }
      if (file.size > maxByteLength) return { kind: "tooLarge" }
      const bytes = new Uint8Array(await file.arrayBuffer())
      return { kind: "ok", file: { name: file.name, bytes } }
    },

    saveFile({ name, bytes }) {
      if (device.isDiskFull) return Promise.resolve({ kind: "failed" })
      const link = document.createElement("a")
      link.href = URL.createObjectURL(new Blob([toArrayBuffer(bytes)]))
      link.download = name
      link.click()
      return Promise.resolve({ kind: "ok" })
    },
  }
}

function openFileDialog(): Promise<File | undefined> {
  const input = document.createElement("input")
  input.type = "file"
  return new Promise((resolve) => {
    input.addEventListener("change", () => resolve(input.files?.[0]))
    input.addEventListener("cancel", () => resolve(undefined))
    input.click()
  })
}
