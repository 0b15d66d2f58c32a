import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"

export interface SourceFile {
  /** Relative to the directory that was read. */
  path: string
  text: string
}

export function readSourceFiles(directory: string, extension: string): SourceFile[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((path) => path.endsWith(extension))
    .map((path) => ({ path, text: readText(join(directory, path)) }))
}

/** Returns the capture groups of each match of `pattern`, joined by a slash. */
export function findMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match.slice(1).join("/"))
}

export function readText(path) {
  return readFileSync(path, "utf8")
}

export function listFiles(directories, pattern) {
  return directories
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((path) => join(directory, path))
    )
    .filter((path) => pattern.test(path))
    .sort()
}
