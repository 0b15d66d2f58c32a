import { Platform } from "react-native"
import { errorCodes, keepLocalCopy, pick, saveDocuments } from "@react-native-documents/picker"
import BlobUtil from "react-native-blob-util"
import { fromByteArray, toByteArray } from "react-native-quick-base64"

import type {
  FileService,
  NamedFile,
  PickFileResult,
  SaveFileResult,
} from "@app/services/FileService"

import { getErrorCode } from "./getErrorCode"
import { deleteTemporaryFiles, EXPORT_DIRECTORY, PICKED_FILE_NAME } from "./temporaryFiles"

const { fs } = BlobUtil

export function createNativeFileService(): FileService {
  // The previous process may have been killed during an import or export.
  void tryDeleteTemporaryFiles()

  return {
    pickFile: (maxByteLength) =>
      pickFile(maxByteLength)
        .catch((error): PickFileResult => ({
          kind: isCancellation(error) ? "cancelled" : "unreadable",
        }))
        .finally(tryDeleteTemporaryFiles),
    saveFile: (file) =>
      saveFile(file)
        .catch((error): SaveFileResult => ({
          kind: isCancellation(error) ? "cancelled" : "failed",
        }))
        .finally(tryDeleteTemporaryFiles),
  }
}

async function pickFile(maxByteLength: number): Promise<PickFileResult> {
  const [{ uri, name, size }] = await pick()
  // iOS has already copied the file, and `keepLocalCopy` moves that copy to where it gets deleted.
  if (Platform.OS === "android" && (size ?? 0) > maxByteLength) return { kind: "tooLarge" }

  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: PICKED_FILE_NAME }],
    destination: "cachesDirectory",
  })
  if (copy.status !== "success") return { kind: "unreadable" }

  const path = decodeURIComponent(copy.localUri.replace(/^file:(\/\/)?/, ""))
  if ((await fs.stat(path)).size > maxByteLength) return { kind: "tooLarge" }
  const bytes = toByteArray((await fs.readFile(path, "base64")) as string, true)
  return { kind: "ok", file: { name: name ?? "", bytes } }
}

/** blob-util cannot create a file in a picked Android directory, so the picker copies one. */
async function saveFile({ name, bytes }: NamedFile): Promise<SaveFileResult> {
  const path = `${EXPORT_DIRECTORY}/${name}`
  const content = fromByteArray(bytes)
  await fs.writeFile(path, content, "base64")
  if ((await fs.readFile(path, "base64")) !== content) return { kind: "failed" }

  const [{ error }] = await saveDocuments({
    sourceUris: [encodeURI(`file://${path}`)],
    fileName: name,
    mimeType: "application/json",
    copy: true,
  })
  return { kind: error ? "failed" : "ok" }
}

function isCancellation(error: unknown): boolean {
  return getErrorCode(error) === errorCodes.OPERATION_CANCELED
}

/** A failure is not reported, because the next operation or launch deletes the files. */
function tryDeleteTemporaryFiles(): Promise<void> {
  return deleteTemporaryFiles().catch(() => undefined)
}
