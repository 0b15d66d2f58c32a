export interface NamedFile {
  name: string
  bytes: Uint8Array
}

export type PickFileResult =
  | { kind: "ok"; file: NamedFile }
  | { kind: "cancelled" }
  | { kind: "tooLarge" }
  | { kind: "unreadable" }

export type SaveFileResult = { kind: "ok" } | { kind: "cancelled" } | { kind: "failed" }

/** The system's document picker. Neither method rejects or leaves a temporary copy behind. */
export interface FileService {
  /** Does not read a file that is larger than `maxByteLength`. */
  pickFile: (maxByteLength: number) => Promise<PickFileResult>
  /** Writes a JSON file to the directory that the user picks. */
  saveFile: (file: NamedFile) => Promise<SaveFileResult>
}
