import { type UnzipFileInfo, unzipSync } from "fflate"

import { ImportError, runDecoder } from "../ImportError"
import { assertByteLength, assertItemCount } from "../limits"
import { hasDeclaredChecksum } from "./hasDeclaredChecksum"

interface FileMember {
  name: string
  bytes: Uint8Array
}

export interface UnpackedFile {
  /** The parts that can hold entries. A file that is not an archive is its own only member. */
  members: FileMember[]
  /** The other files of an archive. They are not decompressed. */
  unreadNames: string[]
}

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04]
const KDBX_SIGNATURE = [0x03, 0xd9, 0xa2, 0x9a]
const MAX_MEMBER_COUNT = 100

const DATA_FILE_NAME = /^(?!attachments\/).*\.(csv|data|json|txt|xml)$/i
// Directories, metadata, and the attachments that 1Password and Proton Pass entries name.
const IGNORED_NAME = /\/$|(^|\/)(__MACOSX\/|files\/|\.DS_Store$|export\.attributes$)/

export function unpackFile(bytes: Uint8Array): UnpackedFile {
  assertByteLength(bytes.length)
  if (bytes.length === 0) throw new ImportError("emptyFile")
  if (hasSignature(bytes, KDBX_SIGNATURE)) throw new ImportError("keepassDatabase")
  if (hasSignature(bytes, ZIP_SIGNATURE)) return unpackArchive(bytes)
  return { members: [{ name: "", bytes }], unreadNames: [] }
}

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte)
}

function unpackArchive(archive: Uint8Array): UnpackedFile {
  const files = listFiles(archive).filter(({ name }) => !IGNORED_NAME.test(name))
  if (files.some(({ name }) => name.endsWith("/data.pgp"))) throw new ImportError("protonPassPgp")

  const dataFiles = files.filter(({ name }) => DATA_FILE_NAME.test(name))
  if (dataFiles.length > MAX_MEMBER_COUNT) throw new ImportError("unknownFormat")
  // fflate stops at the declared sizes, so a false header cannot exceed the limit.
  assertByteLength(dataFiles.reduce((sum, file) => sum + Math.max(file.originalSize, file.size), 0))

  const dataNames = new Set(dataFiles.map(({ name }) => name))
  const contents = runDecoder(() =>
    unzipSync(archive, { filter: (file) => dataNames.has(file.name) })
  )
  const members = Object.entries(contents).map(([name, bytes]) => ({ name, bytes }))
  const isIntact = members.every(({ bytes }) => hasDeclaredChecksum(archive, bytes))
  if (!isIntact) throw new ImportError("damaged")
  return {
    members,
    unreadNames: files.map(({ name }) => name).filter((name) => !dataNames.has(name)),
  }
}

function listFiles(archive: Uint8Array): UnzipFileInfo[] {
  const files: UnzipFileInfo[] = []
  function recordFile(file: UnzipFileInfo): boolean {
    files.push(file)
    assertItemCount(files.length)
    return false
  }
  runDecoder(() => unzipSync(archive, { filter: recordFile }))
  return files
}
