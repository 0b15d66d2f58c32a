import { observer } from "mobx-react-lite"
import type { ReactElement, ReactNode } from "react"

import { ValueRow } from "@app/components/base/ValueRow"
import { t } from "@app/i18n/translate"
import type { TotpSecret } from "@core/vault/model"

import { CodeText } from "./CodeText"
import { CopyButton } from "./CopyButton"
import { CountdownRing } from "./CountdownRing"
import { useTotpCode } from "./useTotpCode"

interface TotpRowProps {
  totp: TotpSecret
  /** Buttons after the copy button. */
  children?: ReactNode
}

export const TotpRow = observer(function TotpRow({ totp, children }: TotpRowProps): ReactElement {
  const { code, remainingSeconds } = useTotpCode(totp)
  return (
    <ValueRow label={t("item.code")} value={<CodeText code={code} preset="monoLarge" />}>
      <CountdownRing remainingSeconds={remainingSeconds} totalSeconds={totp.period} size={32} />
      <CopyButton name={t("item.code")} text={code} isSecret />
      {children}
    </ValueRow>
  )
})
