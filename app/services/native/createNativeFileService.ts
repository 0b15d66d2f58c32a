import type { FileService } from "@app/services/FileService"

export function createNativeFileService(): FileService {
  return {}
}
