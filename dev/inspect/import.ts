import { readFileSync } from "node:fs"

import { t } from "@app/i18n/translate"
import { describeProblem, describeResult } from "@app/screens/transfer/importMessages"
import { readExportFile } from "@core/importers/readExportFile"
import { isLogin, isNote, isPasskey } from "@core/vault/items"
import { nodeCrypto } from "@dev/nodeCrypto"

export async function inspectFile(filePath: string, passphrase?: string): Promise<object> {
  const contents = await readExportFile(readFileSync(filePath), {
    crypto: nodeCrypto,
    platform: "android",
    now: new Date().toISOString(),
    passphrase,
  })
  if (contents.kind === "refused") {
    const { reason, lineNumber } = contents
    if (reason === "passphraseRequired") return { error: t("transfer.import.protectedFile") }
    if (reason === "wrongPassphrase") return { error: t("transfer.import.wrongPassphrase") }
    const { title, message } = describeProblem({ reason, lineNumber })
    return { error: `${title}. ${message}` }
  }

  const items = contents.results.flatMap((result) => (result.kind === "item" ? result.item : []))
  return {
    format: contents.format,
    logins: items.filter(isLogin).map((login) => {
      const { title, username, password, websites, appPackages, notes, totp } = login
      return { title, username, password, websites, appPackages, notes, totp }
    }),
    notes: items.filter(isNote).map(({ title, body }) => ({ title, body })),
    passkeys: items.filter(isPasskey).map(({ rpId, credentialId }) => ({ rpId, credentialId })),
    warnings: contents.results.flatMap((result) => {
      const { title } = result.kind === "item" ? result.item : result
      return describeResult(result).map((message) => `${title}: ${message}`)
    }),
  }
}
