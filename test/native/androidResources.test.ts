// Gradle and aapt make these checks in a build, which needs the Android SDK.

import { existsSync } from "node:fs"
import { XMLValidator } from "fast-xml-parser"
import { describe, expect, it } from "vitest"

import { darkColors, lightColors } from "@assets/colors"

import { dependencies } from "../../package.json"
import { kotlinFiles, MAIN_DIRECTORY } from "./androidProject"
import { findMatches, readSourceFiles, readText } from "./sourceFiles"

const manifest = readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`)
const resourceFiles = readSourceFiles(`${MAIN_DIRECTORY}/res`, ".xml")
const allXml = [manifest, ...resourceFiles.map(({ text }) => text)].join("\n")

function listPermissions(xml: string): string[] {
  return findMatches(xml, /<uses-permission\s+android:name="android\.permission\.(\w+)"/g)
}

describe("Android resources", () => {
  const definedResources = resourceFiles.flatMap(({ path, text }) =>
    path.startsWith("values")
      ? findMatches(text, /<(string|color|style) name="(\w+)"/g)
      : [...findMatches(path, /^([a-z]+).*\W(\w+)\.xml$/g), ...findMatches(text, /@\+(id)\/(\w+)/g)]
  )
  const referencedResources = [
    ...findMatches(allXml, /@([a-z]+)\/(\w+)/g),
    ...kotlinFiles.flatMap(({ text }) => findMatches(text, /(?<![\w.])R\.(\w+)\.(\w+)/g)),
  ]

  it("are well-formed XML", () => {
    for (const { path, text } of readSourceFiles(MAIN_DIRECTORY, ".xml")) {
      expect(XMLValidator.validate(text), path).toBe(true)
    }
  })

  it("are exactly those that the manifest, other resources and Kotlin refer to", () => {
    expect(referencedResources).toContain("mipmap/ic_launcher")
    expect(new Set(referencedResources)).toEqual(new Set(definedResources))
  })

  it.each([
    ["values", lightColors],
    ["values-night", darkColors],
  ])("have the app's colours in %s", (directory, colors) => {
    const xml = readText(`${MAIN_DIRECTORY}/res/${directory}/colors.xml`)

    expect(findMatches(xml, /<color name="(\w+)">(#\w+)</g)).toEqual([
      `background/${colors.background}`,
      `surface/${colors.surface}`,
      `text/${colors.text}`,
      `text_secondary/${colors.textSecondary}`,
      `primary/${colors.primary}`,
    ])
  })
})

describe("Android manifest", () => {
  it.each([...new Set(findMatches(allXml, /="(?:app\.fernkey)?(\.[\w.]+)"/g))])(
    "names the existing class %s",
    (relativeName) => {
      const declaredClasses = kotlinFiles.flatMap(({ text }) => {
        const [packageName] = findMatches(text, /^package (.+)$/gm)
        return findMatches(text, /^class (\w+)/gm).map((name) => `${packageName}.${name}`)
      })

      expect(declaredClasses).toContain(`app.fernkey${relativeName}`)
    }
  )

  it("leaves five permissions after those of the React Native libraries are merged", () => {
    const libraryPermissions = Object.keys(dependencies)
      .map((name) => `node_modules/${name}/android/src/main`)
      .filter((directory) => existsSync(directory))
      .flatMap((directory) => readSourceFiles(directory, ".xml"))
      .flatMap(({ text }) => listPermissions(text))
    const removedPermissions = findMatches(manifest, /permission\.(\w+)" tools:node="remove"/g)

    const permissions = [...listPermissions(manifest), ...libraryPermissions].filter(
      (permission) => !removedPermissions.includes(permission)
    )

    expect(new Set(permissions)).toEqual(
      new Set(["CAMERA", "HIDE_OVERLAY_WINDOWS", "INTERNET", "USE_BIOMETRIC", "VIBRATE"])
    )
  })

  it("exports only the main activity without a permission", () => {
    const unprotectedComponents = findMatches(manifest, /<(?:activity|service|receiver)([^>]+)>/g)
      .filter((attributes) => !/android:exported="false"|android:permission=/.test(attributes))
      .flatMap((attributes) => findMatches(attributes, /android:name="(.+?)"/g))

    expect(unprotectedComponents).toEqual([".MainActivity"])
  })

  it("opens no link other than otpauth", () => {
    const application = manifest.slice(manifest.indexOf("<application"))

    expect(findMatches(application, /android:scheme="(.+?)"/g)).toEqual(["otpauth"])
  })
})

describe("Android build script", () => {
  const script = readText("android/app/build.gradle")

  it.each(findMatches(script, /"(\.\.\/.+?|[\w-]+\.pro)"/g))(
    "names the existing path %s",
    (path) => {
      expect(existsSync(`android/app/${path}`)).toBe(true)
    }
  )
})
