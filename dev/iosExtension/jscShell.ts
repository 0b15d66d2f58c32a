// Runs inside the `jsc` shell. It loads the extension's bundle and forwards its host calls to Node,
// so that AES-GCM and UTF-8 conversion happen outside JavaScript, as they do on a phone.

import type * as providerExports from "../../ios/FernkeyAutoFill/js/index"
import type { NativeHost } from "../../ios/FernkeyAutoFill/js/NativeHost"
import { callMethod, decodeMessage, encodeMessage, type MessageFiles } from "./messages"

interface ShellGlobals {
  arguments: [directory: string, bundlePath: string, ...hostMethodNames: string[]]
  FernkeyProvider: typeof providerExports
  load: (path: string) => void
  print: (line: string) => void
  readline: () => string
  readFile: ((path: string) => string) & ((path: string, mode: "binary") => Uint8Array)
  writeFile: (path: string, content: string | Uint8Array) => void
  drainMicrotasks: () => void
}

const shell = globalThis as unknown as ShellGlobals
const [directory, bundlePath, ...hostMethodNames] = shell.arguments

const files: MessageFiles = {
  readBytes: (filename) => shell.readFile(`${directory}/${filename}`, "binary"),
  writeBytes: (filename, bytes) => shell.writeFile(`${directory}/${filename}`, bytes),
}

function callNode(methodName: string, ...parameters: unknown[]): unknown {
  shell.print(encodeMessage({ kind: "call", methodName, parameters }, files))
  const reply = decodeMessage(shell.readline(), files)
  if (reply.kind !== "return") throw new Error(`Expected the result of ${methodName}`)
  return reply.value
}

const host = {
  ...Object.fromEntries(hostMethodNames.map((name) => [name, callNode.bind(null, name)])),

  // A message would hold several copies of the vault's text.
  encodeUtf8(text) {
    shell.writeFile(`${directory}/text`, text)
    return files.readBytes("text")
  },
  decodeUtf8(bytes) {
    files.writeBytes("text", bytes)
    return shell.readFile(`${directory}/text`)
  },
} as NativeHost

let session: object = {
  createSession(requestJson: string): void {
    // A JSContext has no timers.
    Reflect.deleteProperty(globalThis, "setTimeout")
    shell.load(bundlePath)
    session = shell.FernkeyProvider.createSession(host, requestJson)
  },
}

shell.print(encodeMessage({ kind: "return" }, files))
for (let line = shell.readline(); line !== ""; line = shell.readline()) {
  const message = decodeMessage(line, files)
  if (message.kind !== "call") throw new Error("Expected a call of a session method")
  callMethod(session, message.methodName, message.parameters)
  shell.drainMicrotasks()
  shell.print(encodeMessage({ kind: "return" }, files))
}
