import type { FileService } from "@app/services/FileService"
import { useServices } from "@app/services/ServicesContext"
import { useSession } from "@app/stores/storeContexts"

/** Returns the file service, with an immediate auto-lock suspended while its picker is open. */
export function useFiles(): FileService {
  const { files } = useServices()
  const { autoLock } = useSession()
  return {
    pickFile: (maxByteLength) => autoLock.runWithSystemUi(() => files.pickFile(maxByteLength)),
    saveFile: (file) => autoLock.runWithSystemUi(() => files.saveFile(file)),
  }
}
