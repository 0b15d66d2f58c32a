import { servePreview } from "./preview/servePreview"

async function startDev(): Promise<void> {
  const preview = await servePreview(5173, {})
  console.log(`Preview  ${preview.url}`)
}

void startDev()
