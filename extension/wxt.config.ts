import { defineConfig, type UserManifest } from "wxt"

import { licenseHooks } from "./licenseHooks"
import { parseRelayUrl } from "./parseRelayUrl"

const CHROMIUM_SETTINGS: UserManifest = { minimum_chrome_version: "123" }

const FIREFOX_SETTINGS: UserManifest = {
  browser_specific_settings: {
    gecko: {
      id: "extension@fernkey.app",
      strict_min_version: "140.0",
      // The relay receives the origin of each page on which the user asks for a code.
      data_collection_permissions: { required: ["browsingActivity"] },
    },
  },
}

function getRelayUrl(mode: string): string {
  return parseRelayUrl(process.env.RELAY_URL, mode)
}

export default defineConfig({
  imports: false,
  manifestVersion: 3,
  outDir: process.env.EXTENSION_OUTPUT_DIRECTORY,
  outDirTemplate: "{{browser}}",
  alias: { "@assets": "../assets", "@core": "../core", "@server": "../server" },
  // The build reads files outside this workspace, so `npm run zip` archives the whole repository.
  zip: { name: "fernkey", zipSources: false },
  hooks: licenseHooks,
  vite: ({ mode }) => ({
    define: { "import.meta.env.RELAY_URL": JSON.stringify(getRelayUrl(mode)) },
  }),
  manifest: ({ browser, mode }) => ({
    name: "Fernkey",
    description: "Scan a code to fill one login from your phone. Your vault stays on the phone.",
    permissions: ["activeTab", "scripting", "storage"],
    commands: { _execute_action: { suggested_key: { default: "Alt+Shift+F" } } },
    content_security_policy: {
      extension_pages: [
        "default-src 'self'",
        "script-src 'self'",
        "img-src 'self' data:",
        `connect-src ${getRelayUrl(mode)}`,
      ].join("; "),
    },
    ...(browser === "firefox" ? FIREFOX_SETTINGS : CHROMIUM_SETTINGS),
  }),
})
