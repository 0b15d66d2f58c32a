import { execFile } from "node:child_process"
import { join, resolve } from "node:path"
import { promisify } from "node:util"

interface BuildOptions {
  relayUrl: string
  outputDirectory?: string
}

/** Makes a development build for Chromium, and returns the directory to load it from. */
export async function buildExtension(options: BuildOptions): Promise<string> {
  const outputDirectory = resolve(options.outputDirectory ?? "build/extension")
  // WXT changes process.env and keeps global state, so it gets a process of its own.
  await promisify(execFile)(
    "npm",
    ["run", "build", "-w", "extension", "--", "--mode", "development"],
    {
      env: {
        ...process.env,
        RELAY_URL: options.relayUrl,
        EXTENSION_OUTPUT_DIRECTORY: outputDirectory,
      },
    }
  )
  return join(outputDirectory, "chrome")
}
