import type { FileService, NamedFile, PickFileResult } from "@app/services/FileService"

import type { FakeDevice } from "./FakeDevice"

export interface FakeFileService extends FileService {
  /** What the user picks next. Null cancels the picker. */
  fileToPick: NamedFile | null
  savedFiles: NamedFile[]
}

export function createFakeFileService(device: FakeDevice): FakeFileService {
  const service: FakeFileService = {
    fileToPick: null,
    savedFiles: [],
    pickFile: (maxByteLength) => Promise.resolve(getPickResult(service.fileToPick, maxByteLength)),
    saveFile(file) {
      if (device.isDiskFull) return Promise.resolve({ kind: "failed" })
      service.savedFiles.push(file)
      return Promise.resolve({ kind: "ok" })
    },
  }
  return service
}

function getPickResult(file: NamedFile | null, maxByteLength: number): PickFileResult {
  if (!file) return { kind: "cancelled" }
  return file.bytes.length > maxByteLength ? { kind: "tooLarge" } : { kind: "ok", file }
}
