// Builds the release bundle of each phone with Metro and hermesc into build/release, and fails when
// one contains development code.

import { execFileSync } from "node:child_process"
import { mkdirSync } from "node:fs"

import { getBundlePath, PLATFORMS, readBundledFiles, RELEASE_DIRECTORY } from "./releaseBundles"

const DEVELOPMENT_FILE = /^(bench|dev|scripts|test)\/|^(app|core)\/.*\.test\.tsx?$/
const HERMESC_DIRECTORY = process.platform === "darwin" ? "osx-bin" : "linux64-bin"
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`

mkdirSync(RELEASE_DIRECTORY, { recursive: true })

for (const platform of PLATFORMS) {
  const bundlePath = getBundlePath(platform)
  execFileSync("npx", [
    "react-native",
    "bundle",
    `--platform=${platform}`,
    "--dev=false",
    "--minify=false",
    "--entry-file=index.ts",
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ])
  execFileSync(HERMESC_PATH, ["-O", "-w", "-emit-binary", `-out=${bundlePath}.hbc`, bundlePath])

  const files = readBundledFiles(platform)
  const developmentFiles = files.filter((file) => DEVELOPMENT_FILE.test(file))
  if (developmentFiles.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentFiles.join(", ")}`)
  }
  console.log(`${platform}: compiled ${files.length} modules, none of them development code`)
}
