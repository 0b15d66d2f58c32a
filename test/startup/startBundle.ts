import { readFileSync } from "node:fs"
import { createContext, Script } from "node:vm"

import { getBundlePath, readBundledFiles } from "../../scripts/releaseBundles"
import { createNativeGlobals } from "./createNativeGlobals"
import type { StartupScenario } from "./scenarios"

/** Start-up ends when React creates a view with this text. */
const EXPECTED_TEXT = "Unlock"
const TIMEOUT_MS = 60_000

export interface StartupResult {
  durationMs: number
  evaluatedFiles: string[]
  bundledFileCount: number
}

type Callable = (...parameters: unknown[]) => void

/** Runs a built release bundle on stubs of the native modules, with none of Node's globals. */
export function startBundle({ platform, rootName }: StartupScenario): Promise<StartupResult> {
  const code = readFileSync(getBundlePath(platform), "utf8")
  const script = new Script(code, { filename: getBundlePath(platform) })
  // The source map lists the polyfills, and then the modules in the order of their definitions.
  const bundledFileCount = code.match(/^__d\(/gm)?.length ?? 0
  const files = readBundledFiles(platform).slice(-bundledFileCount)
  let timer: ReturnType<typeof setTimeout>

  return new Promise<StartupResult>((resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`${rootName} did not show "${EXPECTED_TEXT}"`)),
      TIMEOUT_MS
    )
    const context = createContext(createNativeGlobals(platform, { onText, onError: reject }))
    const evaluatedFiles = recordEvaluatedFiles(context, files)
    const startTime = performance.now()

    function onText(text: string): void {
      if (text !== EXPECTED_TEXT) return
      const durationMs = performance.now() - startTime
      resolve({ durationMs, evaluatedFiles: [...evaluatedFiles], bundledFileCount })
    }

    script.runInContext(context, { timeout: TIMEOUT_MS })
    const parameters = { rootTag: 1, initialProps: { requestId: "1" }, fabric: true }
    context.RN$AppRegistry.runApplication(rootName, parameters)
  }).finally(() => clearTimeout(timer))
}

/** Wraps each factory that the bundle passes to `__d`, Metro's function for defining a module. */
function recordEvaluatedFiles(context: object, files: string[]): string[] {
  const evaluatedFiles: string[] = []
  let defineModule: Callable
  let moduleCount = 0

  function defineRecordedModule(factory: Callable, ...definition: unknown[]): void {
    const file = files[moduleCount++] ?? ""
    const recordingFactory: Callable = (...parameters) => {
      evaluatedFiles.push(file)
      factory(...parameters)
    }
    defineModule(recordingFactory, ...definition)
  }

  Object.defineProperty(context, "__d", {
    get: () => defineRecordedModule,
    set: (metroDefine: Callable) => (defineModule = metroDefine),
  })
  return evaluatedFiles
}
