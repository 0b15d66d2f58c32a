// Starts each React root of the release bundles, which `npm run check:bundles` builds, and fails
// when one evaluates code that its first screen does not need.

import { runOnEngine } from "@dev/engines/runOnEngine"

import { STARTUP_SCENARIOS } from "./scenarios"
import type { StartupResult } from "./startBundle"

const DEFERRED_FILES = [
  /^core\/(backup|exporters|importers|passwords)\//,
  /^assets\/.*\.json$/,
  /^node_modules\/(@zxcvbn-ts|axios|fflate|msgpackr|papaparse|qr|saxes|tr46)\//,
  /^node_modules\/react-native-vision-camera/,
]

const DEFERRED_FILES_BY_ROOT = {
  Fernkey: [/^app\/screens\/(?!lock\/)/, /^(app|core)\/provider\//, /^node_modules\/(tldts|zod)\//],
  FernkeyCredentialSheet: [/^app\/(navigators|screens)\//],
}

for (const scenario of STARTUP_SCENARIOS) {
  const { platform, rootName } = scenario
  const { evaluatedFiles, bundledFileCount } = runOnEngine<StartupResult>(
    "node",
    "test/startup/startBundle.ts",
    "startBundle",
    scenario
  )
  const patterns = [...DEFERRED_FILES, ...DEFERRED_FILES_BY_ROOT[rootName]]
  const unexpectedFiles = evaluatedFiles.filter((file) =>
    patterns.some((pattern) => pattern.test(file))
  )

  console.log(
    `${platform}: ${rootName} evaluates ${evaluatedFiles.length} of ${bundledFileCount} modules`
  )
  if (unexpectedFiles.length > 0) {
    console.error(`These must load on first use:\n${unexpectedFiles.join("\n")}`)
    process.exitCode = 1
  }
}
