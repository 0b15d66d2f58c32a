import { servePreview } from "./preview/servePreview"
import { startSite } from "./site/startSite"

async function startDev(): Promise<void> {
  const site = await startSite({ port: 8788, relay: null })
  const preview = await servePreview(5173, { VITE_SITE_URL: site.url })
  console.log(`Preview       ${preview.url}\nExample site  ${site.url}`)
}

void startDev()
