import { findFreePort } from "@dev/findFreePort"
import { serveBuiltPreview } from "@dev/preview/servePreview"
import { registerLocalSite } from "@dev/relay/localRelay"
import { createTemporaryDatabase } from "@dev/relay/postgresServer"
import { startRelayProcess } from "@dev/relay/startRelayProcess"
import { getSiteUrls, startSite } from "@dev/site/startSite"

export default async function startServers() {
  const cleanups = []
  async function stopServers() {
    for (const cleanup of cleanups.reverse()) await cleanup()
  }

  try {
    const database = await createTemporaryDatabase()
    cleanups.push(database.drop)

    const relay = await startRelayProcess(await findFreePort(), database.url)
    cleanups.push(relay.close)

    const port = await findFreePort()
    const apiKey = await registerLocalSite(database.url, getSiteUrls(port))
    const site = await startSite({ port, relay: { relayUrl: relay.loopbackUrl, apiKey } })
    cleanups.push(site.close)

    const environment = { VITE_SITE_URL: site.url, VITE_RELAY_URL: relay.publicUrl }
    const preview = await serveBuiltPreview(environment)
    cleanups.push(preview.close)

    process.env.PREVIEW_URL = preview.url
    process.env.SITE_URL = site.url
    process.env.RELAY_URL = relay.publicUrl
    process.env.RELAY_LOOPBACK_URL = relay.loopbackUrl
    process.env.RELAY_DATABASE_URL = database.url
    return stopServers
  } catch (error) {
    await stopServers()
    throw error
  }
}
