import { serveBuiltPreview } from "@dev/preview/servePreview"

export default async function startServers() {
  const preview = await serveBuiltPreview({})
  process.env.PREVIEW_URL = preview.url
  return () => preview.close()
}
