import { StyleSheet } from "react-native"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Touchable } from "@app/components/base/Touchable"
import { CodeText } from "@app/components/vault/CodeText"
import { CountdownRing } from "@app/components/vault/CountdownRing"
import { useClipboard } from "@app/hooks/useClipboard"
import { useTotpCode } from "@app/hooks/useTotpCode"
import { t } from "@app/i18n/translate"
import { spacing } from "@app/theme/tokens"
import { formatTotpCode } from "@core/totp/generateTotpCode"
import type { TotpSecret } from "@core/vault/model"

interface RowCodeProps {
  totp: TotpSecret
  title: string
}

/** The only part of a row that observes the clock, so a tick renders nothing else. */
export const RowCode = observer(function RowCode({ totp, title }: RowCodeProps): ReactElement {
  const { code, remainingSeconds } = useTotpCode(totp)
  const { copySecret } = useClipboard()
  return (
    <Touchable
      aria-label={t("vault.copyCode", { code: formatTotpCode(code), title })}
      onPress={() => copySecret(t("item.code"), code)}
      style={styles.code}
    >
      <CodeText code={code} />
      <CountdownRing remainingSeconds={remainingSeconds} totalSeconds={totp.period} />
    </Touchable>
  )
})

const styles = StyleSheet.create({
  code: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: spacing.sm,
    paddingRight: 14,
  },
})
