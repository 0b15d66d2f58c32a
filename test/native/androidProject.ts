import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"

export const MAIN_DIRECTORY = "android/app/src/main"

export interface SourceFile {
  /** Relative to the directory that was read. */
  path: string
  text: string
}

export function readSourceFiles(directory: string, extension: string): SourceFile[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((path) => path.endsWith(extension))
    .map((path) => ({ path, text: readFileSync(join(directory, path), "utf8") }))
}

/** Returns the capture groups of each match of `pattern`, joined by a slash. */
export function findMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match.slice(1).join("/"))
}

export const kotlinFiles = readSourceFiles(`${MAIN_DIRECTORY}/java`, ".kt")
