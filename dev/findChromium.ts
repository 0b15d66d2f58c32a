import { existsSync } from "node:fs"
import { delimiter, join } from "node:path"

const EXECUTABLE_NAMES = ["chromium", "chromium-browser"]
const MACOS_PATH = "/Applications/Chromium.app/Contents/MacOS/Chromium"

/** Returns `CHROMIUM_PATH`, or else the installed Chromium. */
export function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(delimiter)
  const candidates = directories.flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => join(directory, name))
  )
  const path = process.env.CHROMIUM_PATH ?? [...candidates, MACOS_PATH].find(existsSync)
  if (!path) throw new Error("Chromium is not on PATH. Install it or set CHROMIUM_PATH.")
  return path
}
