import { findFreePort } from "@dev/findFreePort"
import { serveBuiltPreview } from "@dev/preview/servePreview"
import { startSite } from "@dev/site/startSite"

export default async function startServers() {
  const site = await startSite({ port: await findFreePort(), relay: null })
  const preview = await serveBuiltPreview({ VITE_SITE_URL: site.url })
  process.env.PREVIEW_URL = preview.url
  process.env.SITE_URL = site.url
  return () => Promise.all([preview.close(), site.close()])
}
