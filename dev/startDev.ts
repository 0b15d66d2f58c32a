import { describeError } from "@server/src/describeError"

import { buildExtension } from "./buildExtension"
import { servePreview } from "./preview/servePreview"
import { getRelayUrls, registerLocalSite } from "./relay/localRelay"
import { prepareDevelopmentDatabase } from "./relay/postgresServer"
import { startRelayProcess } from "./relay/startRelayProcess"
import type { RelayRegistration } from "./site/SiteContext"
import { getSiteUrls, startSite } from "./site/startSite"

const PREVIEW_PORT = 5173
const RELAY_PORT = 8787
const SITE_PORT = 8788

async function startDev(): Promise<void> {
  const relayUrl = getRelayUrls(RELAY_PORT).publicUrl
  const siteUrl = getSiteUrls(SITE_PORT).origin

  const environment = { VITE_SITE_URL: siteUrl, VITE_RELAY_URL: relayUrl }
  const preview = await servePreview(PREVIEW_PORT, environment)
  printStatus("Preview", preview.url)

  const relay = await startRelay()
  await startSite({ port: SITE_PORT, relay, accountsFilePath: "build/siteAccounts.json" })
  printStatus("Example site", siteUrl)

  const extensionDirectory = await buildExtension({ relayUrl })
  printStatus("Extension", `${extensionDirectory} (Load unpacked, at chrome://extensions)`)
}

/** Returns null when the relay cannot start. Only cross-device features need it. */
async function startRelay(): Promise<RelayRegistration | null> {
  try {
    const databaseUrl = await prepareDevelopmentDatabase()
    const apiKey = await registerLocalSite(databaseUrl, getSiteUrls(SITE_PORT))
    const relay = await startRelayProcess(RELAY_PORT, databaseUrl)
    printStatus("Relay", relay.publicUrl)
    return { relayUrl: relay.loopbackUrl, apiKey }
  } catch (error) {
    printStatus("Relay", `Not started. ${describeError(error)}`)
    return null
  }
}

function printStatus(name: string, status: string): void {
  console.log(name.padEnd(14) + status)
}

startDev().catch((error: unknown) => {
  console.error(describeError(error))
  process.exit(1)
})
