import { existsSync } from "node:fs"
import { basename, dirname, join } from "node:path"
import { describe, expect, it } from "vitest"

import { darkColors, lightColors } from "@assets/colors"

import { version } from "../../package.json"
import { APP, EXTENSION, readPlist, readTarget, referencedPaths } from "./iosProject"
import { findMatches, listFiles, readText } from "./sourceFiles"

const app = readTarget(APP)
const extension = readTarget(EXTENSION)

function findMissingFiles(paths) {
  expect(paths).not.toEqual([])
  return paths.filter((path) => !existsSync(path))
}

function expectClassInTarget(qualifiedName, target) {
  const className = qualifiedName.replace("$(PRODUCT_MODULE_NAME).", "")
  const classNames = findMatches(target.sources.map(readText).join("\n"), /class (\w+):/g)
  expect(classNames).toContain(className)
}

describe("Xcode project", () => {
  it("refers only to files that exist or that the build creates", () => {
    const paths = [...referencedPaths.values()].filter(
      (path) => !/^(\$|ios\/(Pods|Generated)\/)/.test(path)
    )

    expect(findMissingFiles(paths)).toEqual([])
  })

  it("runs only scripts that exist", () => {
    const commands = extension.scriptPhases.map((phase) => phase.shellScript)
    const paths = findMatches(commands.join() + readText("ios/Podfile"), / (scripts\/\w+\.ts)/g)

    expect(findMissingFiles(paths)).toEqual([])
  })

  it("has the version of package.json", () => {
    expect(readText("ios/Fernkey.xcconfig")).toContain(`MARKETING_VERSION = ${version}\n`)
  })
})

describe.each([APP, EXTENSION])("target %s", (name) => {
  const target = readTarget(name)

  it("compiles exactly its own and the shared source files", () => {
    expect(target.sources).toEqual(listFiles([`ios/${name}`, "ios/Shared"], /\.(swift|mm)$/))
  })

  it("copies each of its resources", () => {
    const paths = listFiles(
      [`ios/${name}`, "assets/fonts"],
      /\.(xcassets|storyboard|xcprivacy|ttf)$/
    )

    expect(target.resources).toEqual(expect.arrayContaining(paths))
  })

  it("names an Info.plist and entitlements that exist", () => {
    const paths = target.buildSettings
      .flatMap((settings) => [settings.INFOPLIST_FILE, settings.CODE_SIGN_ENTITLEMENTS])
      .map((path) => join("ios", path))

    expect(findMissingFiles(paths)).toEqual([])
  })

  it("registers every bundled font", () => {
    const fontPaths = listFiles(["assets/fonts"], /\.ttf$/)

    expect(target.info.UIAppFonts).toEqual(fontPaths.map((path) => basename(path)))
  })

  it("names the App Group that it is entitled to", () => {
    const entitlements = readPlist(`ios/${target.buildSettings[0].CODE_SIGN_ENTITLEMENTS}`)

    expect(entitlements["com.apple.security.application-groups"]).toEqual([
      target.info.AppGroupIdentifier,
    ])
  })

  it("explains its use of Face ID", () => {
    expect(target.info.NSFaceIDUsageDescription).toContain("Face ID")
  })

  it("declares no tracking and no collected data", () => {
    expect(readPlist(`ios/${name}/PrivacyInfo.xcprivacy`)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    })
  })
})

describe("app", () => {
  it("builds and embeds the extension", () => {
    expect(app).toMatchObject({
      dependencyNames: [EXTENSION],
      embeddedProducts: [`$(BUILT_PRODUCTS_DIR)/${EXTENSION}.appex`],
    })
  })

  it("opens otpauth links and no others", () => {
    const schemes = app.info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)

    expect(schemes).toEqual(["otpauth"])
  })

  it("names a scene delegate that it compiles", () => {
    const { UISceneConfigurations } = app.info.UIApplicationSceneManifest
    const [configuration] = UISceneConfigurations.UIWindowSceneSessionRoleApplication

    expectClassInTarget(configuration.UISceneDelegateClassName, app)
  })

  it("names a launch storyboard that it copies", () => {
    expect(app.resources).toContain(`ios/Fernkey/${app.info.UILaunchStoryboardName}.storyboard`)
  })

  it("has the image and the colour of its launch storyboard", () => {
    const storyboard = readText("ios/Fernkey/BootSplash.storyboard")
    const paths = [
      ...findMatches(storyboard, /<image name="(\w+)"/g).map((name) => `${name}.imageset`),
      ...findMatches(storyboard, /<namedColor name="(\w+)"/g).map((name) => `${name}.colorset`),
    ].map((name) => `ios/Fernkey/Images.xcassets/${name}`)

    expect(findMissingFiles(paths)).toEqual([])
  })

  it("has every image that its asset catalog lists", () => {
    const paths = listFiles(["ios/Fernkey/Images.xcassets"], /Contents\.json$/).flatMap((path) => {
      const { images = [] } = JSON.parse(readText(path))
      return images.map((image) => join(dirname(path), image.filename))
    })

    expect(findMissingFiles(paths)).toEqual([])
  })

  it("launches on the theme's light and dark backgrounds", () => {
    const path = "ios/Fernkey/Images.xcassets/SplashBackground.colorset/Contents.json"
    const hexColors = JSON.parse(readText(path)).colors.map(({ color: { components } }) =>
      `#${components.red}${components.green}${components.blue}`.replaceAll("0x", "")
    )

    expect(hexColors).toEqual([lightColors.background, darkColors.background])
  })
})

describe("extension", () => {
  it("names a principal class that it compiles", () => {
    expectClassInTarget(extension.info.NSExtension.NSExtensionPrincipalClass, extension)
  })

  it("uses the MMKV version of react-native-mmkv", () => {
    const podspec = readText("node_modules/react-native-mmkv/NitroMmkv.podspec")
    const [coreVersion] = findMatches(podspec, /'MMKVCore', '(.+)'/g)

    expect(readText("ios/Podfile")).toContain(`tag: 'v${coreVersion}'`)
  })
})
