import { execFileSync, spawn } from "node:child_process"
import { once } from "node:events"
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { createInterface } from "node:readline"
import { buildSync } from "esbuild"

import type { NativeHost } from "../../ios/FernkeyAutoFill/js/NativeHost"
import type { Session } from "../../ios/FernkeyAutoFill/js/Session"
import { callMethod, decodeMessage, encodeMessage, type Message } from "./messages"

/** The memory limit of a credential provider extension. It sets the garbage collector's pace. */
const RAM_BYTES = 120 * 1024 * 1024

type ShellMethods = Session & { createSession: (requestJson: string) => void }

export interface JscShell {
  processId: number | undefined
  /** Resolves when the call and its promise jobs have finished. Call `createSession` first. */
  call: <Name extends keyof ShellMethods>(
    methodName: Name,
    ...parameters: Parameters<ShellMethods[Name]>
  ) => Promise<void>
}

/** Runs `task` against the extension's real bundle in JavaScriptCore, with no JIT, as on iOS. */
export async function runInJsc<Result>(
  host: NativeHost,
  task: (shell: JscShell) => Promise<Result>
): Promise<Result> {
  const directory = mkdtempSync(join(tmpdir(), "fernkey-jsc-"))
  const files = {
    readBytes: (filename: string) => new Uint8Array(readFileSync(join(directory, filename))),
    writeBytes: (filename: string, bytes: Uint8Array) =>
      writeFileSync(join(directory, filename), bytes),
  }
  const { shellPath, bundlePath } = buildScripts(directory)
  const options = ["--useJIT=false", `--forceRAMSize=${RAM_BYTES}`]
  const shellArguments = [directory, bundlePath, ...Object.keys(host)]
  const child = spawn("jsc", [...options, shellPath, "--", ...shellArguments], {
    stdio: ["pipe", "pipe", "inherit"],
  })
  const lines = createInterface({ input: child.stdout })[Symbol.asyncIterator]()

  function sendMessage(message: Message): void {
    child.stdin.write(`${encodeMessage(message, files)}\n`)
  }

  async function serveHostUntilReturn(): Promise<void> {
    for (let line = await lines.next(); !line.done; line = await lines.next()) {
      if (line.value.startsWith("Exception")) throw new Error(`jsc reported: ${line.value}`)
      const message = decodeMessage(line.value, files)
      if (message.kind === "return") return
      const value = callMethod(host, message.methodName, message.parameters)
      // `JSON.stringify` would convert a `Buffer` before the replacer sees it.
      sendMessage({ kind: "return", value: Buffer.isBuffer(value) ? new Uint8Array(value) : value })
    }
    throw new Error("jsc exited before the call returned")
  }

  try {
    await once(child, "spawn")
    await serveHostUntilReturn()
    return await task({
      processId: child.pid,
      call(methodName, ...parameters) {
        sendMessage({ kind: "call", methodName, parameters })
        return serveHostUntilReturn()
      },
    })
  } finally {
    child.kill()
    rmSync(directory, { recursive: true })
  }
}

function buildScripts(directory: string): { shellPath: string; bundlePath: string } {
  const shellPath = join(directory, "shell.js")
  const bundlePath = join(directory, "provider.js")
  buildSync({ entryPoints: ["dev/iosExtension/jscShell.ts"], bundle: true, outfile: shellPath })
  execFileSync(process.execPath, ["--import", "tsx", "scripts/bundleIosExtension.ts", bundlePath])
  return { shellPath, bundlePath }
}
