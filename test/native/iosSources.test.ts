// No compiler connects Swift with TypeScript, so these tests compare the names that both must share.

import { execFileSync } from "node:child_process"
import { mkdtempSync, readdirSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import swift from "@ast-grep/lang-swift"
import { parse, registerDynamicLanguage } from "@ast-grep/napi"
import { beforeAll, describe, expect, it } from "vitest"

import { codegenConfig } from "../../package.json"
import { APP, EXTENSION } from "./iosProject"
import { findMatches, listFiles, readText } from "./sourceFiles"

registerDynamicLanguage({ swift })

const swiftPaths = listFiles([`ios/${APP}`, `ios/${EXTENSION}`, "ios/Shared"], /\.swift$/)
const swiftSource = swiftPaths.map(readText).join("\n")

/** tree-sitter represents a missing token as an empty leaf. */
function findSyntaxErrors(node) {
  const isError = node.kind() === "ERROR" || (node.isLeaf() && node.text() === "")
  if (isError) return [`line ${node.range().start.line + 1}: ${node.text()}`]
  return node.children().flatMap(findSyntaxErrors)
}

/** Returns the body of the top-level declaration that starts with `header`. */
function findBody(source, header) {
  const [body] = findMatches(source, new RegExp(`${header}\\b.*\\{\\n([^]*?)\\n\\}`, "g"))
  if (body === undefined) throw new Error(`No declaration "${header}"`)
  return body
}

function listMemberNames(path, interfaceName) {
  return findMatches(findBody(readText(path), `interface ${interfaceName}`), /^ {2}(\w+)[(:?]/gm)
}

function listEnumCases(enumName) {
  return findBody(swiftSource, `enum ${enumName}`).replace("  case ", "").split(", ")
}

describe("Swift syntax", () => {
  it.each(swiftPaths)("%s parses", (path) => {
    expect(findSyntaxErrors(parse("swift", readText(path)).root())).toEqual([])
  })

  it("is reported as invalid when a brace is missing", () => {
    expect(findSyntaxErrors(parse("swift", "struct A { func b() { }").root())).not.toEqual([])
  })
})

describe.each(Object.entries(codegenConfig.ios.modulesProvider))("%s", (moduleName, className) => {
  const source = readText(`ios/Fernkey/Modules/${className}.mm`)

  it("is implemented by the class that package.json names", () => {
    expect(source).toContain(`@interface ${className} : NSObject <Native${moduleName}Spec>`)
  })

  it("has every method of its spec", () => {
    const methodNames = listMemberNames(`app/specs/Native${moduleName}.ts`, "Spec")

    expect(findMatches(source, /^- \(.+?\)(\w+)/gm)).toEqual(expect.arrayContaining(methodNames))
  })
})

describe("the extension's Swift", () => {
  it("exports the methods of NativeHost", () => {
    const exportedNames = findMatches(
      findBody(swiftSource, "protocol NativeHostExports"),
      /func (\w+)/g
    )

    expect(exportedNames).toEqual(
      listMemberNames(`ios/${EXTENSION}/js/NativeHost.ts`, "NativeHost")
    )
  })

  it("calls the methods of Session", () => {
    const calledNames = findMatches(swiftSource, /callSession\("(\w+)"/g)

    expect(calledNames).toEqual(listMemberNames(`ios/${EXTENSION}/js/Session.ts`, "Session"))
  })

  it.each(["SheetView", "SheetButton", "SheetDetail", "SheetField", "SheetIcon"])(
    "decodes every property of %s",
    (typeName) => {
      const propertyNames = listMemberNames("app/provider/SheetView.ts", typeName)
      const decodedNames = findMatches(findBody(swiftSource, `struct ${typeName}`), /let (\w+)/g)

      expect(decodedNames).toEqual(expect.arrayContaining(propertyNames))
    }
  )

  it.each([
    ["SheetTone", /type SheetTone = (.+)/g],
    ["SheetFieldName", / name: (".+)/g],
    ["SheetButtonPreset", / preset: (.+)/g],
  ])("decodes every value of %s", (enumName, unionPattern) => {
    const [union] = findMatches(readText("app/provider/SheetView.ts"), unionPattern)

    expect(listEnumCases(enumName)).toEqual(findMatches(union, /"(\w+)"/g))
  })

  it.each([
    ["keychain service", "createKeychainKeyStore.ts", /return `(.+)\$\{slot\}`/g],
    ["keychain account", "createKeychainKeyStore.ts", /ACCOUNT = "(.+")/g],
    ["MMKV id", "createMmkvVaultStorage.ts", /id: `(.+)\$\{index\}`/g],
    ["MMKV key", "createMmkvVaultStorage.ts", /REPLICA_KEY = "(.+")/g],
  ])("uses the app's %s", (_name, filename, pattern) => {
    const [literal] = findMatches(readText(`app/services/native/${filename}`), pattern)

    expect(findMatches(swiftSource, / "([\w.-]+"?)/g)).toContain(literal)
  })

  it("uses only bundled fonts", () => {
    const fontPaths = findMatches(swiftSource, /Font\.custom\("(.+?)"/g).map(
      (name) => `assets/fonts/${name}.ttf`
    )

    expect(new Set(fontPaths)).toEqual(new Set(listFiles(["assets/fonts"], /\.ttf$/)))
  })
})

describe("the pattern of removeUnpairedSurrogates", () => {
  const [source] = findMatches(swiftSource, /surrogatePattern = #"(.+)"#/g)
  const applyPattern = (text) =>
    JSON.parse(JSON.stringify(text).replace(new RegExp(source, "g"), "$1"))

  it("removes half of an emoji", () => {
    expect(applyPattern("Shop 🌿🌿".slice(0, -1))).toBe("Shop 🌿")
  })

  it("keeps a password that looks like an escaped surrogate", () => {
    expect(applyPattern("a\\ud83c")).toBe("a\\ud83c")
  })
})

describe("the generated asset catalog", () => {
  let assetNames

  beforeAll(() => {
    const directory = mkdtempSync(join(tmpdir(), "fernkey-assets-"))
    execFileSync(process.execPath, ["--import", "tsx", "scripts/generateIosAssets.ts", directory])
    assetNames = readdirSync(directory)
    rmSync(directory, { recursive: true })
  })

  it.each([
    ...findMatches(swiftSource, /Color\("(\w+)"\)/g),
    ...listEnumCases("SheetTone").map((tone) => `${tone}Container`),
  ])("has the colour %s", (name) => {
    expect(assetNames).toContain(`${name}.colorset`)
  })

  it.each([
    ...findMatches(swiftSource, /Image\(decorative: "(\w+)"\)/g),
    ...findMatches(swiftSource, /Icon\w*\(name: "(\w+)"/g).map((name) => `icon-${name}`),
  ])("has the image %s", (name) => {
    expect(assetNames).toContain(`${name}.imageset`)
  })
})
