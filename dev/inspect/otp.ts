import { authenticator } from "@app/i18n/en/authenticator"
import { generateTotpCode } from "@core/totp/generateTotpCode"
import { parseTotpInput } from "@core/totp/parseTotpInput"
import { nodeCrypto } from "@dev/nodeCrypto"

import { readJsonFile } from "./readJsonFile"

interface OtpInput {
  input: string
  unixTime: number
}

type OtpOutput = { code: string; issuer: string; label: string } | { error: string }

export function inspectFile(filePath: string): OtpOutput[] {
  return readJsonFile<OtpInput[]>(filePath).map(({ input, unixTime }) => {
    const result = parseTotpInput(input)
    if (result.kind !== "ok") return { error: authenticator.error[result.kind] }
    const { issuer, label } = result.totp
    return { code: generateTotpCode(nodeCrypto, result.totp, unixTime), issuer, label }
  })
}
