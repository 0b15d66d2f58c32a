// Writes assets/licenses.json, which About shows. It lists each package that the release bundles
// contain, so run `npm run check:bundles` first.

import { readdirSync, readFileSync, writeFileSync } from "node:fs"

import { dependencies } from "../package.json"
import { PLATFORMS, readBundledFiles } from "./releaseBundles"

interface Notice {
  name: string
  license: string
  text: string
}

const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/]+/

/** Development dependencies whose data is in assets/. */
const DATA_PACKAGES = ["simple-icons", "@zxcvbn-ts/language-common", "@zxcvbn-ts/language-en"]

/** What the app contains besides npm packages. Each text is in assets/licenses. */
const OTHER_COMPONENTS = [
  { name: "Inter", license: "OFL-1.1", author: "The Inter Project Authors" },
  { name: "JetBrains Mono", license: "OFL-1.1", author: "The JetBrains Mono Project Authors" },
  { name: "AndroidX", license: "Apache-2.0", author: "The Android Open Source Project" },
  { name: "Gson", license: "Apache-2.0", author: "Google Inc." },
  { name: "OkHttp", license: "Apache-2.0", author: "Square, Inc." },
  { name: "OpenSSL", license: "Apache-2.0", author: "The OpenSSL Project Authors" },
  { name: "MMKV", license: "BSD-3-Clause", author: "THL A29 Limited, a Tencent company" },
  { name: "Public Suffix List", license: "MPL-2.0", author: "Mozilla Foundation" },
]

function readPackageNotice(directory: string): Notice {
  const { name, license } = JSON.parse(readFileSync(`${directory}/package.json`, "utf8")) as Notice
  const texts = readdirSync(directory)
    .filter((fileName) => /^(licen[cs]e|notice|third_party)/i.test(fileName))
    .map((fileName) => readFileSync(`${directory}/${fileName}`, "utf8"))
  return { name, license, text: texts.join("\n\n") || `${license} License` }
}

/** Joins the hard-wrapped lines of each paragraph, so that it wraps on a phone. */
function unwrapLines(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/)
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, " ")).join("\n\n")
}

const packageDirectories = new Set([
  ...[...Object.keys(dependencies), ...DATA_PACKAGES].map((name) => `node_modules/${name}`),
  ...PLATFORMS.flatMap(readBundledFiles).flatMap((file) => PACKAGE_DIRECTORY.exec(file)?.[0] ?? []),
])

const otherNotices = OTHER_COMPONENTS.map(({ name, license, author }) => {
  const licenseText = readFileSync(`assets/licenses/${license}.txt`, "utf8")
  return { name, license, text: `Copyright ${author}\n\n${licenseText}` }
})

const notices = [...[...packageDirectories].map(readPackageNotice), ...otherNotices]
const lines = [...new Map(notices.map((notice) => [notice.name, notice])).values()]
  .sort((first, second) => first.name.localeCompare(second.name, "en"))
  .map((notice) => JSON.stringify({ ...notice, text: unwrapLines(notice.text) }))

writeFileSync("assets/licenses.json", `[\n${lines.join(",\n")}\n]\n`)
