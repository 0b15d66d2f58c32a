import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { build, createServer, type InlineConfig, preview } from "vite"

export interface PreviewServer {
  url: string
  close: () => Promise<void>
}

/** Values that the preview reads from `import.meta.env`. */
export type PreviewEnvironment = Record<`VITE_${string}`, string>

/** Serves the preview from source, with hot reloading. */
export async function servePreview(
  port: number,
  environment: PreviewEnvironment
): Promise<PreviewServer> {
  const server = await createServer({
    ...getConfig(environment),
    server: { port, strictPort: true },
  })
  await server.listen()
  return { url: `http://localhost:${port}/`, close: () => server.close() }
}

/** Serves a production build on a free port. It loads much faster, which suits tests. */
export async function serveBuiltPreview(environment: PreviewEnvironment): Promise<PreviewServer> {
  const outDir = await mkdtemp(join(tmpdir(), "fernkey-preview-"))
  const config = { ...getConfig(environment), build: { outDir, emptyOutDir: true } }
  await build(config)
  const server = await preview({ ...config, preview: { port: 0 } })
  return {
    url: server.resolvedUrls?.local[0] ?? "",
    async close() {
      await server.close()
      await rm(outDir, { recursive: true })
    },
  }
}

function getConfig(environment: PreviewEnvironment): InlineConfig {
  const definitions = Object.entries(environment).map(
    ([name, value]) => [`import.meta.env.${name}`, JSON.stringify(value)] as const
  )
  return {
    configFile: "dev/preview/vite.config.mts",
    logLevel: "warn",
    define: Object.fromEntries(definitions),
  }
}
