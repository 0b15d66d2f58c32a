import { execFileSync } from "node:child_process"
import { mkdtempSync, readdirSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { afterAll, beforeAll, describe, expect, it } from "vitest"

import { KEY_SLOTS } from "@core/vault/keys/KeyStore"

import { kotlinFiles } from "./androidProject"
import { findMatches, readSourceFiles, readText, type SourceFile } from "./sourceFiles"

// The two scripts that React Native's Gradle plugin runs.
const SCHEMA_SCRIPT =
  "node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js"
const SPECS_SCRIPT = "node_modules/react-native/scripts/generate-specs-cli.js"

const specNames = readdirSync("app/specs").map((fileName) => fileName.replace(".ts", "Spec"))

function findSource(files: SourceFile[], snippet: string): string {
  const file = files.find(({ text }) => text.includes(snippet))
  if (!file) throw new Error(`No source file contains ${snippet}`)
  return file.text
}

/** Returns the abstract methods of a generated Java class, in Kotlin's notation. */
function listAbstractMethods(java: string): string[] {
  return [...java.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g)].map(
    ([, returnType, name, parameters = ""]) =>
      `${name}(${parameters.replace(/(\w+) (\w+)/g, "$2: $1")}): ${returnType}`
        .replace(": void", "")
        .replace(/\bboolean\b/g, "Boolean")
        .replace(/\bdouble\b/g, "Double")
  )
}

describe("Android modules", () => {
  const codegenDirectory = mkdtempSync(join(tmpdir(), "fernkey-codegen-"))

  beforeAll(() => {
    const schemaPath = join(codegenDirectory, "schema.json")
    execFileSync(process.execPath, [SCHEMA_SCRIPT, "--platform=android", schemaPath, "app/specs"])
    execFileSync(process.execPath, [
      SPECS_SCRIPT,
      "--platform=android",
      `--schemaPath=${schemaPath}`,
      `--outputDir=${codegenDirectory}`,
    ])
  })

  afterAll(() => rmSync(codegenDirectory, { recursive: true }))

  it.each(specNames)("override exactly the methods of the generated %s", (specName) => {
    const java = findSource(readSourceFiles(codegenDirectory, ".java"), `class ${specName} `)
    const kotlin = findSource(kotlinFiles, `${specName}(context)`)

    const overrides = findMatches(kotlin, /override fun (\w+\(.*?\)(?:: \w+)?)/g)

    expect(overrides).not.toEqual([])
    expect(overrides).toEqual(listAbstractMethods(java))
  })

  it.each(specNames)("register %s in the package", (specName) => {
    expect(findSource(kotlinFiles, "class FernkeyPackage")).toContain(`${specName}.NAME to`)
  })

  it("know the core's key slots", () => {
    const kotlin = findSource(kotlinFiles, "enum class KeySlot")

    expect(findMatches(kotlin, /[A-Z]\("(\w+)"\)/g)).toEqual(KEY_SLOTS)
  })

  it("start the React roots that the entry point registers", () => {
    const entry = readText("index.ts")

    const componentNames = kotlinFiles.flatMap(({ text }) =>
      findMatches(text, /COMPONENT_NAME = "(\w+)"/g)
    )

    expect(componentNames.sort()).toEqual(
      findMatches(entry, /registerComponent\(\s*"(\w+)"/g).sort()
    )
  })
})
