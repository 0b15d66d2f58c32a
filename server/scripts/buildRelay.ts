import { cp } from "node:fs/promises"
import { join } from "node:path"
import { build } from "esbuild"

import { type Colors, darkColors, lightColors } from "@assets/colors"

const SERVER_DIRECTORY = join(__dirname, "..")

/** Writes the relay to `outputDirectory`, which then runs on Node alone, without node_modules. */
export async function buildRelay(outputDirectory: string): Promise<void> {
  await build({
    absWorkingDir: SERVER_DIRECTORY,
    entryPoints: ["src/main.ts", "src/cli.ts"],
    outdir: outputDirectory,
    bundle: true,
    platform: "node",
    target: "node20",
  })

  await build({
    absWorkingDir: SERVER_DIRECTORY,
    entryPoints: {
      signIn: "src/signInPage/client/signIn.ts",
      styles: "src/signInPage/client/styles.css",
      logo: "../assets/logo.svg",
    },
    outdir: join(outputDirectory, "client"),
    bundle: true,
    minify: true,
    target: ["chrome108", "firefox122", "safari16"],
    loader: { ".ttf": "file", ".svg": "copy" },
    banner: {
      css: `${formatColors(lightColors)}@media(prefers-color-scheme:dark){${formatColors(darkColors)}}`,
    },
  })

  const viewsDirectory = join(SERVER_DIRECTORY, "src/signInPage/views")
  await cp(viewsDirectory, join(outputDirectory, "views"), { recursive: true })
}

function formatColors(colors: Colors): string {
  const declarations = Object.entries(colors).map(([name, value]) => `--${name}:${value}`)
  return `:root{${declarations.join(";")}}`
}
