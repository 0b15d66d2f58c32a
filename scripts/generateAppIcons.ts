// Renders assets/logo.svg to the raster icons of the iOS app and the browser extension. Android
// uses vector drawables: logo_background.xml and logo_mark.xml.

import { mkdirSync, readFileSync, writeFileSync } from "node:fs"
import { dirname } from "node:path"
import { PNG } from "pngjs"

import { renderPng } from "./renderPng"

const IOS_ASSET_CATALOG = "ios/Fernkey/Images.xcassets"
const IOS_ICON_SIZE = 1024
const IOS_SPLASH_LOGO_POINTS = 96
const IOS_SCALES = [1, 2, 3]
const EXTENSION_ICON_SIZES = [16, 32, 48, 96, 128]
const PNG_COLOR_TYPE_RGB = 2

function removeAlphaChannel(png: Buffer): Buffer {
  return PNG.sync.write(PNG.sync.read(png), { colorType: PNG_COLOR_TYPE_RGB })
}

function writeIcon(path: string, png: Buffer): void {
  mkdirSync(dirname(path), { recursive: true })
  writeFileSync(path, png)
}

const logo = readFileSync("assets/logo.svg", "utf8")

// iOS rounds the corners itself, and App Store Connect rejects an icon with an alpha channel.
const squareLogo = logo.replace(/ rx="\d+"/, "")
writeIcon(
  `${IOS_ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`,
  removeAlphaChannel(renderPng(squareLogo, IOS_ICON_SIZE))
)

for (const scale of IOS_SCALES) {
  writeIcon(
    `${IOS_ASSET_CATALOG}/Logo.imageset/Logo@${scale}x.png`,
    renderPng(logo, IOS_SPLASH_LOGO_POINTS * scale)
  )
}

for (const size of EXTENSION_ICON_SIZES) {
  writeIcon(`extension/public/icon/${size}.png`, renderPng(logo, size))
}
