import { basename, join } from "node:path"
import fastifyStatic from "@fastify/static"
import { build } from "esbuild"
import type { FastifyInstance } from "fastify"

const PROJECT_DIRECTORY = join(__dirname, "../../..")

/** Bundles the pages' scripts and styles in memory, and serves them with the project's assets. */
export async function registerAssetRoutes(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, { root: join(PROJECT_DIRECTORY, "assets"), prefix: "/assets" })

  const { outputFiles } = await build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: {
      main: "dev/site/client/main.ts",
      "page-bridge": "dev/preview/browser/pageBridge.ts",
      styles: "dev/site/client/styles.css",
    },
    external: ["/assets/*"],
    bundle: true,
    outdir: "build/site",
    write: false,
  })
  for (const { path, text } of outputFiles) {
    const contentType = path.endsWith(".css") ? "text/css" : "text/javascript"
    app.get(`/${basename(path)}`, (_request, reply) => reply.type(contentType).send(text))
  }
}
