import { execFileSync } from "node:child_process"
import { mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { transformSync } from "@babel/core"
import { buildSync } from "esbuild"

export type Engine = "hermes" | "jsc" | "node"

const TIMEOUT_MS = 300_000
const HERMES_DIRECTORY = process.platform === "darwin" ? "osx-bin" : "linux64-bin"

// Phones interpret JavaScript, so each engine runs without a JIT.
const COMMANDS: Record<Engine, [executable: string, ...options: string[]]> = {
  hermes: [`node_modules/hermes-engine-cli/${HERMES_DIRECTORY}/hermes`, "-O", "-w"],
  jsc: ["jsc", "--useJIT=false"],
  node: [process.execPath, "--jitless", "--no-expose-wasm", "--expose-gc"],
}

/**
 * Calls an exported function of the module at `modulePath` in a new process of `engine`. `input`
 * and the result pass through JSON.
 */
export function runOnEngine<Output>(
  engine: Engine,
  modulePath: string,
  functionName: string,
  input?: unknown
): Output {
  const script = `${bundleModule(engine, modulePath)};
    Promise.resolve(${JSON.stringify(input)})
      .then(entry.${functionName})
      .then((output) => ({ output }), (error) => ({ error: error + "\\n" + error.stack }))
      .then((result) => ${engine === "node" ? "console.log" : "print"}(JSON.stringify(result)))`
  const result = JSON.parse(runScript(engine, script)) as { output: Output; error?: string }
  if (result.error) throw new Error(`${functionName} failed on ${engine}: ${result.error}`)
  return result.output
}

/** Returns a script that assigns the module's exports to the variable `entry`. */
function bundleModule(engine: Engine, modulePath: string): string {
  const metroResolution = {
    platform: "neutral" as const,
    conditions: ["react-native"],
    mainFields: ["react-native", "browser", "main"],
  }
  const { outputFiles } = buildSync({
    entryPoints: [modulePath],
    bundle: true,
    write: false,
    format: "iife",
    globalName: "entry",
    define: { "process.env.NODE_ENV": '"production"', __DEV__: "false" },
    ...(engine === "node" ? { platform: "node" } : metroResolution),
  })
  const code = outputFiles.map((file) => file.text).join("")
  return engine === "hermes" ? transformForHermes(code) : code
}

function transformForHermes(code: string): string {
  // hermes-engine-cli is older than React Native's Hermes, so it needs the preset's full profile.
  const options = { dev: false, enableBabelRuntime: false, unstable_transformProfile: "default" }
  const result = transformSync(code, {
    filename: "bundle.js",
    configFile: false,
    compact: false,
    presets: [["module:@react-native/babel-preset", options]],
  })
  if (!result?.code) throw new Error("Babel returned no code")
  return result.code
}

function runScript(engine: Engine, script: string): string {
  const [executable, ...options] = COMMANDS[engine]
  const directory = mkdtempSync(join(tmpdir(), "fernkey-engine-"))
  try {
    const scriptPath = join(directory, "script.js")
    writeFileSync(scriptPath, script)
    return execFileSync(executable, [...options, scriptPath], {
      encoding: "utf8",
      timeout: TIMEOUT_MS,
    })
  } finally {
    rmSync(directory, { recursive: true })
  }
}
