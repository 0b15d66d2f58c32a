import { readFileSync } from "node:fs"
import { relative } from "node:path"

export const PLATFORMS = ["android", "ios"] as const
export const RELEASE_DIRECTORY = "build/release"

type Platform = (typeof PLATFORMS)[number]

export function getBundlePath(platform: Platform): string {
  return `${RELEASE_DIRECTORY}/${platform}.js`
}

/** Returns the source files of a built bundle, relative to the project root. */
export function readBundledFiles(platform: Platform): string[] {
  const sourceMap = readFileSync(`${getBundlePath(platform)}.map`, "utf8")
  const { sources } = JSON.parse(sourceMap) as { sources: string[] }
  return sources.map((source) => relative(".", source))
}
