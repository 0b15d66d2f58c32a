import type { WxtHooks } from "wxt"

import appNotices from "../assets/licenses.json"

const FONT_NAMES = ["Inter"]

/** Build hooks that write the notice of each bundled package and font to `licenses/`. */
export const licenseHooks: Partial<WxtHooks> = {
  "vite:build:extendConfig"(entrypoints, viteConfig) {
    const bundleName = entrypoints.map(({ name }) => name).join("-")
    viteConfig.build = { ...viteConfig.build, license: { fileName: `licenses/${bundleName}.md` } }
  },

  "build:publicAssets"(_wxt, files) {
    const fontNotices = appNotices.filter(({ name }) => FONT_NAMES.includes(name))
    for (const { name, text } of fontNotices) {
      files.push({ relativeDest: `licenses/${name}.txt`, contents: text })
    }
  },
}
