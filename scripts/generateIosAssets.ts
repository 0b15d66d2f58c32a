// Writes the iOS extension's asset catalog from the app's own colours and icons. `pod install` runs
// it. An optional argument replaces the output directory.

import { mkdirSync, readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { type IconNode, icons } from "lucide"

import type { SheetIconName } from "@app/provider/SheetView"
import { type Colors, darkColors, lightColors } from "@assets/colors"
import siteIcons from "@assets/siteIcons.json"

import { getSiteImageName } from "../ios/FernkeyAutoFill/js/getSiteImageName"
import { renderPng } from "./renderPng"

const LOGO_POINTS = 26
const SITE_ICON_POINTS = 40
const SCREEN_SCALES = [2, 3]

const SHEET_ICONS: Record<SheetIconName, IconNode> = {
  add: icons.Plus,
  app: icons.Smartphone,
  blocked: icons.ShieldX,
  check: icons.Check,
  code: icons.Timer,
  face: icons.ScanFace,
  fingerprint: icons.FingerprintPattern,
  lock: icons.LockKeyhole,
  offline: icons.WifiOff,
  passkey: icons.KeyRound,
  password: icons.RectangleEllipsis,
  search: icons.Search,
  user: icons.User,
  verified: icons.ShieldCheck,
  warning: icons.TriangleAlert,
}

const CONTROL_ICONS: Record<string, IconNode> = {
  back: icons.ArrowLeft,
  chevron: icons.ChevronRight,
  clear: icons.CircleX,
  close: icons.X,
  hide: icons.EyeOff,
  notice: icons.CircleAlert,
  show: icons.Eye,
}

const catalogDirectory = process.argv[2] ?? "ios/Generated/Sheet.xcassets"

function writeAsset(name: string, contents: object, files: [string, string | Buffer][] = []): void {
  const directory = join(catalogDirectory, name)
  const info = { author: "xcode", version: 1 }
  mkdirSync(directory, { recursive: true })
  writeFileSync(join(directory, "Contents.json"), JSON.stringify({ ...contents, info }, null, 2))
  for (const [filename, data] of files) writeFileSync(join(directory, filename), data)
}

function convertColor(hexColor: string): object {
  const [red, green, blue] = [1, 3, 5].map((index) => `0x${hexColor.slice(index, index + 2)}`)
  return { "color-space": "srgb", components: { red, green, blue, alpha: "1.000" } }
}

function writeColor(name: keyof Colors): void {
  const appearances = [{ appearance: "luminosity", value: "dark" }]
  const colors = [
    { idiom: "universal", color: convertColor(lightColors[name]) },
    { idiom: "universal", color: convertColor(darkColors[name]), appearances },
  ]
  writeAsset(`${name}.colorset`, { colors })
}

function createSvg(viewBox: string, content: string): string {
  const namespace = "http://www.w3.org/2000/svg"
  return `<svg xmlns="${namespace}" width="24" height="24" viewBox="${viewBox}">${content}</svg>`
}

function writeIcon(name: string, icon: IconNode): void {
  const elements = icon.map(([tag, attributes]) => {
    const pairs = Object.entries(attributes).map(([key, value]) => `${key}="${value}"`)
    return `<${tag} ${pairs.join(" ").replaceAll("currentColor", "#000")}/>`
  })
  const stroke = 'stroke="#000" stroke-width="1.9" stroke-linecap="round" stroke-linejoin="round"'
  const svg = createSvg("0 0 24 24", `<g fill="none" ${stroke}>${elements.join("")}</g>`)
  const contents = {
    images: [{ idiom: "universal", filename: "icon.svg" }],
    properties: {
      "preserves-vector-representation": true,
      "template-rendering-intent": "template",
    },
  }
  writeAsset(`icon-${name}.imageset`, contents, [["icon.svg", svg]])
}

/** Xcode reads only a subset of SVG, so artwork with arbitrary paths is rendered here. */
function writeRasterImage(name: string, svg: string, points: number): void {
  const images = SCREEN_SCALES.map((scale) => ({
    idiom: "universal",
    scale: `${scale}x`,
    filename: `${scale}x.png`,
  }))
  const files = SCREEN_SCALES.map((scale): [string, Buffer] => [
    `${scale}x.png`,
    renderPng(svg, points * scale),
  ])
  writeAsset(`${name}.imageset`, { images }, files)
}

writeAsset("", {})
writeRasterImage("logo", readFileSync("assets/logo.svg", "utf8"), LOGO_POINTS)

// iOS draws the scrim behind the sheet.
const { scrim, ...opaqueColors } = lightColors
for (const name of Object.keys(opaqueColors)) writeColor(name as keyof Colors)

for (const [name, icon] of Object.entries({ ...SHEET_ICONS, ...CONTROL_ICONS })) {
  writeIcon(name, icon)
}

for (const icon of siteIcons) {
  const background = `<rect x="-9.5" y="-9.5" width="43" height="43" fill="${icon.background}"/>`
  const mark = `<path d="${icon.path}" fill="${icon.foreground}"/>`
  const svg = createSvg("-9.5 -9.5 43 43", background + mark)
  writeRasterImage(getSiteImageName(icon), svg, SITE_ICON_POINTS)
}
