// Writes assets/siteIcons.json from the simple-icons package and siteIconDomains.json.

import { writeFileSync } from "node:fs"
import * as simpleIcons from "simple-icons"

import domainsBySlug from "./siteIconDomains.json"

const MAX_LUMA_FOR_WHITE_GLYPH = 175

function getForeground(backgroundHex: string): string {
  const [red = 0, green = 0, blue = 0] = Buffer.from(backgroundHex, "hex")
  const luma = 0.299 * red + 0.587 * green + 0.114 * blue
  return luma > MAX_LUMA_FOR_WHITE_GLYPH ? "#000000" : "#FFFFFF"
}

const icons = Object.values<simpleIcons.SimpleIcon>(simpleIcons)

const lines = Object.entries(domainsBySlug).map(([slug, domains]) => {
  const icon = icons.find((candidate) => candidate.slug === slug)
  if (!icon) throw new Error(`simple-icons has no icon with slug ${slug}`)
  const { hex, path } = icon
  return JSON.stringify({ domains, background: `#${hex}`, foreground: getForeground(hex), path })
})

writeFileSync("assets/siteIcons.json", `[\n${lines.join(",\n")}\n]\n`)
